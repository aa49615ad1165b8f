export const memberScreens = [];
