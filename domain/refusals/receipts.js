export const RECEIPT_REFUSALS = {};
