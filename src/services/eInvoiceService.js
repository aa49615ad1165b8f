import {getUploadFileName} from '@kaambahi/domain/eInvoices/upload';
import {UPLOAD_TIMEOUT_MS} from './spreadsheetUpload';

export const createEInvoiceService = http => ({
  countPending: () => http.get('/gst/e-invoices/counts'),

  listPending: () => http.get('/gst/e-invoices/pending'),

  download: async today => ({
    name: getUploadFileName(today),
    type: 'application/json',
    bytes: await http.getBytes('/gst/e-invoices'),
  }),

  sendResults: file =>
    http.postFile('/gst/e-invoices/results', file, {
      timeout: UPLOAD_TIMEOUT_MS,
    }),
});
