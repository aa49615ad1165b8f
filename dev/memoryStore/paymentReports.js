export const createPaymentReportStores = () => ({paymentReports: {}});
