export const createGstReturnStores = () => ({gstReturns: {}});
