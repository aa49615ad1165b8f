import {downloadToFile} from './fileDownload';

export const createOrganisationService = http => ({
  get: () => http.get('/organisation'),
  create: fields => http.post('/organisation', fields),
  update: changes => http.patch('/organisation', changes),
  listHistory: () => http.get('/organisation/history'),
  downloadExport: target => downloadToFile(http, '/export', target),
});
