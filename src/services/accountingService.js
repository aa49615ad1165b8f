import {downloadToFile} from './fileDownload';

export const createAccountingService = http => ({
  getChecklist: month => http.get('/accounting/checklist', {month}),
  closeMonth: month => http.post('/accounting/close', {month}),
  reopenMonth: (month, reason) =>
    http.post('/accounting/reopen', {month, reason}),

  downloadPack: (month, target) =>
    downloadToFile(http, `/accounting/pack?month=${month}`, target),
  listPackLinks: () => http.get('/accounting/pack-links'),
  mailPackLink: fields => http.post('/accounting/pack-links', fields),
  revokePackLink: id => http.post(`/accounting/pack-links/${id}/revoke`),

  getTallySettings: () => http.get('/accounting/tally/settings'),
  updateTallySettings: changes =>
    http.patch('/accounting/tally/settings', changes),
});
