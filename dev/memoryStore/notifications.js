export const createNotificationStores = () => ({notifications: {}});
