import {getDocumentFileName} from '@kaambahi/domain/print/fileName';
import {loadFontLibrary} from './fontLibrary';
import {createResourceService} from './resourceService';

export const createDocumentService = (http, {files}) => ({
  ...createResourceService(http, '/documents'),
  count: query => http.get('/documents/counts', query),
  getHistory: id => http.get(`/documents/${id}/history`),
  duplicate: id => http.post(`/documents/${id}/duplicate`),
  issue: (id, expectedTotal) =>
    http.postToLedger(`/invoices/${id}/issue`, {expectedTotal}),
  cancel: (id, reason) => http.post(`/invoices/${id}/cancel`, {reason}),
  revise: (id, reason) => http.post(`/invoices/${id}/revise`, {reason}),
  send: (id, expectedTotal) =>
    http.postToLedger(`/quotes/${id}/send`, {expectedTotal}),
  accept: id => http.post(`/quotes/${id}/accept`),
  decline: id => http.post(`/quotes/${id}/decline`),
  convert: (id, target) => http.post(`/quotes/${id}/convert`, target),

  /** Renders on the device, so it works offline. pdfkit loads on the first call. */
  async renderPdf(document, logo) {
    const {renderDocumentPdf} = await import('@kaambahi/domain/print/document');
    const fonts = await loadFontLibrary(files);
    return {
      name: getDocumentFileName(document),
      type: 'application/pdf',
      bytes: await renderDocumentPdf({document, logo, fonts}),
    };
  },
});
