export const createRecurringRuleStores = () => ({recurringRules: {}});
