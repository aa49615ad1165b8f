export const createReceiptService = () => ({});
