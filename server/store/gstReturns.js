export const createGstReturnStore = () => ({});
