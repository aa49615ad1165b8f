import {throwAsLedgerError} from './http/ApiError';

export const createReceiptService = http => ({
  list: query => http.get('/receipts', query),
  get: id => http.get(`/receipts/${id}`),
  getHistory: id => http.get(`/receipts/${id}/history`),
  listByReference: (clientId, reference) =>
    http
      .get(`/clients/${clientId}/transfer`, {reference})
      .catch(throwAsLedgerError),
  getPdfBytes: (id, refundId) =>
    http.getBytes(`/receipts/${id}/pdf`, {refundId}),
  create: fields => http.postToLedger('/receipts', fields),
  apply: (id, fields) => http.postToLedger(`/receipts/${id}/apply`, fields),
  refund: (id, fields) => http.postToLedger(`/receipts/${id}/refund`, fields),
  saveCertificate: (id, fields) =>
    http.post(`/receipts/${id}/certificate`, fields),
  void: (id, reason) => http.post(`/receipts/${id}/void`, {reason}),
});
