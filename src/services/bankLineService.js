export const createBankLineService = () => ({});
