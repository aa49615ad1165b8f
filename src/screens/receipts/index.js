export const receiptScreens = [];
