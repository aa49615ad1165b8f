export const createPaymentService = http => ({
  list: query => http.get('/payments', query),
  create: fields => http.postToLedger('/payments', fields),
  void: (id, reason) => http.post(`/payments/${id}/void`, {reason}),
});
