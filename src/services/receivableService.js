export const createReceivableService = http => ({
  getSummary: () => http.get('/receivables'),
  listClients: query => http.get('/receivables/clients', query),
});
