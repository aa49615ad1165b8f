export const createClientPageService = http => ({
  getAccountLink: clientId => http.get(`/clients/${clientId}/account-link`),
  getOrCreateAccountLink: clientId =>
    http.post(`/clients/${clientId}/account-link`),
  revokeAccountLink: clientId =>
    http.delete(`/clients/${clientId}/account-link`),
  getOrCreateQuoteLink: quoteId => http.post(`/quotes/${quoteId}/link`),
  replyToQuestion: (id, fields) => http.post(`/comments/${id}/reply`, fields),
  resolveQuestion: id => http.post(`/comments/${id}/resolve`),
});
