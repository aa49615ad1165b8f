export const createReceivableStores = () => ({receivables: {}});
