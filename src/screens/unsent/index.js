export const unsentScreens = [];
