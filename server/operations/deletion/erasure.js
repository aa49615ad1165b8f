export async function eraseDueMembers() {}
