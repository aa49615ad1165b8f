export const homeScreens = [];
