export const recurringRuleRoutes = [];
