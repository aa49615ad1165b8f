import {postSpreadsheet} from './spreadsheetUpload';

export const createImportService = http => ({
  sendFile: (kind, upload) => postSpreadsheet(http, `/imports/${kind}`, upload),
  listLastNumbers: query => http.get('/imports/last-numbers', query),
});
