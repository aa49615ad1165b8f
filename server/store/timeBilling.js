export const createTimeBillingStore = () => ({});
