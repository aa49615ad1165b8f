export const createBankLineStore = () => ({});
