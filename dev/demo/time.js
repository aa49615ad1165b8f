export async function seedTime() {}
