export const createCreditNoteService = http => ({
  issue: (invoiceId, fields) =>
    http.postToLedger(`/invoices/${invoiceId}/credit-notes`, fields),
  cancel: (id, reason) => http.post(`/credit-notes/${id}/cancel`, {reason}),
});
