export const TIME_REFUSALS = {};
