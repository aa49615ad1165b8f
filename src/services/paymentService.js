export const createPaymentService = http => ({
  list: query => http.get('/payments', query),
  create: fields => http.postToLedger('/payments', fields),
  void: (id, reason) => http.post(`/payments/${id}/void`, {reason}),
  unapply: (id, reason) => http.post(`/payments/${id}/unapply`, {reason}),
  applyAccount: invoiceId =>
    http.postToLedger(`/invoices/${invoiceId}/apply-account`),
});
