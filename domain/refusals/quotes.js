export const QUOTE_REFUSALS = {};
