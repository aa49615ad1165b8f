export const createReceivableService = () => ({});
