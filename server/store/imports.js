export const createImportStore = () => ({});
