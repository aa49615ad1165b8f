export const createReceivableStore = () => ({});
