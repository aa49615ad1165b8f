export const createPaymentReportService = () => ({});
