export const createReminderStores = () => ({reminders: {}});
