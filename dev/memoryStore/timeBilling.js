export const createTimeBillingStores = () => ({timeBilling: {}});
