export const createNotificationStore = () => ({});
