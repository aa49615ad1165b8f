export const createReportService = () => ({});
