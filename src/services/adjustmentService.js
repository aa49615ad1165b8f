export const createAdjustmentService = http => ({
  list: query => http.get('/adjustments', query),
  applyCredit: (noteId, fields) =>
    http.postToLedger(`/credit-notes/${noteId}/apply`, fields),
  refund: (noteId, fields) =>
    http.postToLedger(`/credit-notes/${noteId}/refund`, fields),
  writeOff: (invoiceId, fields) =>
    http.postToLedger(`/invoices/${invoiceId}/write-off`, fields),
  recordTds: (invoiceId, fields) =>
    http.postToLedger(`/invoices/${invoiceId}/tds`, fields),
  void: (id, reason) => http.post(`/adjustments/${id}/void`, {reason}),
});
