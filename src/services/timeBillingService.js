export const createTimeBillingService = () => ({});
