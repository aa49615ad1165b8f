export const recurringScreens = [];
