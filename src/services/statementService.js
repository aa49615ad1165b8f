export const createStatementService = http => ({
  get: (clientId, range) => http.get(`/clients/${clientId}/statement`, range),
  getPdfBytes: (clientId, range) =>
    http.getBytes(`/clients/${clientId}/statement/pdf`, range),
});
