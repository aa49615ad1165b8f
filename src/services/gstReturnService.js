export const createGstReturnService = () => ({});
