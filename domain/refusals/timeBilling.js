export const TIME_BILLING_REFUSALS = {};
