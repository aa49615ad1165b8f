export const BANK_LINE_REFUSALS = {};
