export const receivableScreens = [];
