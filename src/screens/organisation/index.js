export const setupScreens = [];
