export const createDataExportStores = () => ({dataExport: {}});
