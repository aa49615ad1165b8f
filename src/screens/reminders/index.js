export const reminderScreens = [];
