export const createPaymentReportService = http => ({
  list: query => http.get('/payment-reports', query),
  confirm: (id, fields) =>
    http.postToLedger(`/payment-reports/${id}/confirm`, fields),
  dismiss: id => http.post(`/payment-reports/${id}/dismiss`),
});
