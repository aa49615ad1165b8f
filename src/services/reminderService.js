export const createReminderService = () => ({});
