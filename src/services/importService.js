import {MINUTE_MS} from '@kaambahi/domain/calendar';
import {postSpreadsheet} from './spreadsheetUpload';

// Cancelling 50,000 invoices takes longer than the default timeout.
const UNDO_TIMEOUT_MS = 2 * MINUTE_MS;

export const createImportService = http => ({
  list: filter => http.get('/imports', filter),
  get: id => http.get(`/imports/${id}`),
  undo: id =>
    http.post(`/imports/${id}/undo`, undefined, {timeout: UNDO_TIMEOUT_MS}),
  sendFile: (kind, upload) => postSpreadsheet(http, `/imports/${kind}`, upload),
  listLastNumbers: query => http.get('/imports/last-numbers', query),
});
