export const PAYMENT_LINK_REFUSALS = {};
