export const RECURRING_RULE_REFUSALS = {};
