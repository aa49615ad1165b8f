export const createBankLineStores = () => ({bankLines: {}});
