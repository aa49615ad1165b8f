export const createCreditNoteService = http => ({
  issue: (invoiceId, fields) =>
    http.postToLedger(`/invoices/${invoiceId}/credit-notes`, fields),
  cancel: (id, fields) => http.post(`/credit-notes/${id}/cancel`, fields),
});
