export const createReminderStore = () => ({});
