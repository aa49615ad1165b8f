import {getDocumentFileName} from '@kaambahi/domain/print/fileName';
import {loadFontLibrary} from './fontLibrary';
import {createResourceService} from './resourceService';

const toExpectations = ({version, total}) => ({
  expectedVersion: version,
  expectedTotal: total,
});

export const createDocumentService = (http, {files}) => ({
  ...createResourceService(http, '/documents'),
  count: query => http.get('/documents/counts', query),
  getHistory: id => http.get(`/documents/${id}/history`),
  listLatestRates: () => http.get('/exchange-rates'),
  duplicate: (id, fields) => http.post(`/documents/${id}/duplicate`, fields),
  issue: (draft, fields) =>
    http.postToLedger(`/invoices/${draft.id}/issue`, {
      ...toExpectations(draft),
      ...fields,
    }),
  cancel: (id, fields) => http.post(`/invoices/${id}/cancel`, fields),
  updateSendStatus: (id, sendStatus) =>
    http.post(`/invoices/${id}/send-status`, {sendStatus}),
  revise: (id, fields) => http.post(`/invoices/${id}/revise`, fields),
  send: draft =>
    http.postToLedger(`/quotes/${draft.id}/send`, toExpectations(draft)),
  accept: id => http.post(`/quotes/${id}/accept`),
  decline: id => http.post(`/quotes/${id}/decline`),
  getContract: id => http.get(`/quotes/${id}/contract`),
  listNextStages: () => http.get('/unbilled-stages'),
  convert: (id, target) => http.post(`/quotes/${id}/convert`, target),

  /** Renders on the device, so it works offline. pdfkit loads on the first call. */
  async renderPdf(document, {logo, signature}) {
    const {renderDocumentPdf} = await import('@kaambahi/domain/print/document');
    const fonts = await loadFontLibrary(files);
    return {
      name: getDocumentFileName(document),
      type: 'application/pdf',
      bytes: await renderDocumentPdf({document, logo, signature, fonts}),
    };
  },
});
