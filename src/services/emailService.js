export const createEmailService = http => ({
  sendDocument: (id, fields) => http.post(`/documents/${id}/email`, fields),
  sendMessage: (id, fields) => http.post(`/clients/${id}/email`, fields),
  retry: (id, fields) => http.post(`/comments/${id}/retry`, fields),
});
