export const createImportService = () => ({});
