export const createEmailService = http => ({
  sendDocument: (id, fields) => http.post(`/documents/${id}/email`, fields),
  sendReceipt: (id, fields) => http.post(`/receipts/${id}/email`, fields),
  sendMessage: (id, fields) => http.post(`/clients/${id}/email`, fields),
  sendTest: fields => http.post('/mails/test', fields),
  get: id => http.get(`/mails/${id}`),
  listUndelivered: query => http.get('/mails/undelivered', query),
  retry: (id, fields) => http.post(`/mails/${id}/retry`, fields),
  retryDelayed: () => http.post('/mails/retry'),
  withdraw: id => http.post(`/mails/${id}/withdraw`),
});
