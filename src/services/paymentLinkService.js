export const createPaymentLinkService = http => ({
  getOrCreate: invoiceId => http.post(`/invoices/${invoiceId}/payment-link`),
});
