import {postSpreadsheet} from './spreadsheetUpload';

export const createBankLineService = http => ({
  list: query => http.get('/bank-lines', query),
  get: id => http.get(`/bank-lines/${id}`),
  getCounts: () => http.get('/bank-lines/counts'),
  confirm: (id, confirmation) =>
    http.postToLedger(`/bank-lines/${id}/confirm`, confirmation),
  ignore: id => http.post(`/bank-lines/${id}/ignore`),
  restore: id => http.post(`/bank-lines/${id}/restore`),
  sendStatement: upload => postSpreadsheet(http, '/bank-statements', upload),
});
