import {createResourceService} from './resourceService';

export const createDocumentService = http => ({
  ...createResourceService(http, '/documents'),
  count: query => http.get('/documents/counts', query),
  getHistory: id => http.get(`/documents/${id}/history`),
  duplicate: id => http.post(`/documents/${id}/duplicate`),
  issue: (id, expectedTotal) =>
    http.postToLedger(`/invoices/${id}/issue`, {expectedTotal}),
  cancel: (id, reason) => http.post(`/invoices/${id}/cancel`, {reason}),
  revise: (id, reason) => http.post(`/invoices/${id}/revise`, {reason}),
});
