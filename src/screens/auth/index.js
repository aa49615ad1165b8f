export const authScreens = [];
