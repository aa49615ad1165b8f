export const createTimeBillingService = http => ({
  getUnbilled: period => http.get('/unbilled-time', period),
  getProjectUnbilled: (projectId, period) =>
    http.get(`/projects/${projectId}/unbilled-time`, period),
  createDraft: (projectId, options) =>
    http.post(`/projects/${projectId}/invoice`, options),
  getMargin: projectId => http.get(`/projects/${projectId}/margin`),
  getTimesheet: documentId => http.get(`/documents/${documentId}/timesheet`),
});
