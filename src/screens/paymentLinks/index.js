export const paymentLinkScreens = [];
