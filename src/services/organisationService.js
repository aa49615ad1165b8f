import {downloadToFile} from './fileDownload';

export const createOrganisationService = http => ({
  get: () => http.get('/organisation'),
  create: fields => http.post('/organisation', fields),
  update: changes => http.patch('/organisation', changes),
  listHistory: () => http.get('/organisation/history'),
  getStorageUsage: () => http.get('/organisation/storage'),
  downloadExport: target => downloadToFile(http, '/export', target),
  downloadAttachments: target =>
    downloadToFile(http, '/export/attachments', target),
});
