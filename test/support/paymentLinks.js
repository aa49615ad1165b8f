import {assertDocumentedResponse} from './openApi.js';
import {TODAY} from './server.js';

export const PAYMENT_DETAILS = {
  upiId: 'studio@examplebank',
  isUpiMerchant: true,
  bankAccountNumber: '50200012345678',
  bankIfsc: 'HDFC0001234',
};

const LINK_PAYMENT = {amount: '1000', date: TODAY, reference: 'UTR1001'};

export const createLink = (api, invoice) =>
  api.post(`/invoices/${invoice.id}/payment-link`);

export const settleLink = (api, link, fields = {}) =>
  api.post(`/payment-links/${link.linkId}/settle`, {
    ...LINK_PAYMENT,
    ...fields,
  });

/** Requests a page as a browser without a session does, following redirects. */
export async function fetchPage(url, options) {
  const response = await fetch(url, options);
  const {status, headers, redirected} = response;
  const text = await response.text();
  const isJson = headers.get('Content-Type')?.includes('json');
  assertDocumentedResponse(
    redirected ? 'GET' : (options?.method ?? 'GET'),
    response.url,
    {status, headers, body: isJson ? JSON.parse(text) : text},
  );
  return {status, headers, html: text.replace(/\s+/g, ' ')};
}

export const submitReport = (link, fields = {}) =>
  fetchPage(link.url, {
    method: 'POST',
    body: new URLSearchParams({...LINK_PAYMENT, ...fields}),
  });

export const listWaitingReports = async api =>
  (await api.get('/payment-reports?status=waiting')).items;

export const getBalance = async (api, invoice) =>
  (await api.get(`/documents/${invoice.id}`)).balance;
