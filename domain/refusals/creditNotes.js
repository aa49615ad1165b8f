export const CREDIT_NOTE_REFUSALS = {};
