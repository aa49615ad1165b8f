export async function sendScheduledReminders() {}
