export const createPaymentReportStore = () => ({});
