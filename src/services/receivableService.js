export const createReceivableService = http => ({
  getSummary: () => http.get('/receivables'),
  listClients: query => http.get('/receivables/clients', query),
  listOpenInvoices: (clientId, query) =>
    http.get(`/clients/${clientId}/open-invoices`, query),
});
