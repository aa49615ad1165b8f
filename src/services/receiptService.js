export const createReceiptService = http => ({
  create: fields => http.postToLedger('/receipts', fields),
  void: (id, reason) => http.post(`/receipts/${id}/void`, {reason}),
});
