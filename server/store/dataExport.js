export const createDataExportStore = () => ({});
