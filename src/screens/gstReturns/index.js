export const gstReturnScreens = [];
