export const createRecurringRuleStore = () => ({});
