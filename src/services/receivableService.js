export const createReceivableService = http => ({
  getSummary: () => http.get('/receivables'),
  listClients: query => http.get('/receivables/clients', query),
  listOpenInvoices: clientId => http.get(`/clients/${clientId}/open-invoices`),
});
