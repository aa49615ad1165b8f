export const REMINDER_REFUSALS = {};
