export const createImportStores = () => ({imports: {}});
