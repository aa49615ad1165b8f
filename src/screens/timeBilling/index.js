export const timeBillingScreens = [];
