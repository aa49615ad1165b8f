export const timeBillingRoutes = [];
