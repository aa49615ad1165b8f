export const createReportStores = () => ({reports: {}});
