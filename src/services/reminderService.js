export const createReminderService = http => ({
  preview: ({clientId, invoiceId}) =>
    http.get(`/clients/${clientId}/reminder-preview`, {invoiceId}),
  send: (clientId, fields) =>
    http.post(`/clients/${clientId}/reminders`, fields),
  createText: ({clientId, invoiceId}) =>
    http.post(`/clients/${clientId}/reminder-text`, {invoiceId}),
  getSchedule: () => http.get('/reminder-schedule'),
  updateSchedule: changes => http.patch('/reminder-schedule', changes),
  listRecipients: query => http.get('/reminder-schedule/clients', query),
  countRecipients: () => http.get('/reminder-schedule/clients/counts'),
  updateExclusion: (clientId, isExcluded) =>
    http.patch(`/reminder-schedule/clients/${clientId}`, {isExcluded}),
});
