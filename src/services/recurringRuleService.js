export const createRecurringRuleService = () => ({});
