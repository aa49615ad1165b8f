export const importScreens = [];
