export const bankLineScreens = [];
