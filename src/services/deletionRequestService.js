export const createDeletionRequestService = http => ({
  list: query => http.get('/deletion-requests', query),
  create: fields => http.post('/deletion-requests', fields),
  remove: id => http.delete(`/deletion-requests/${id}`),
});
