import {buildLine, createClient, createInvoice} from './billing.js';

export const MONTH = '2026-12';
export const DATE = '2026-12-15';
export const KARNATAKA_GSTIN = '29AAGCB7383J1Z4';
export const MAHARASHTRA_GSTIN = '27AAPFU0939F1ZV';
export const MISTYPED_GSTIN = '29AAGCB7383J1Z5';

export const BUYERS = {
  registered: {gstin: KARNATAKA_GSTIN},
  registeredInterState: {gstin: MAHARASHTRA_GSTIN, stateCode: '27'},
  unregistered: {},
  unregisteredInterState: {stateCode: '27'},
};

/** Issues an invoice in MONTH to a new client. Each of `lines` overrides buildLine. */
export async function issueInvoiceTo(api, buyer, lines = [{}], fields = {}) {
  const client = await createClient(api, buyer);
  return createInvoice(api, {
    clientId: client.id,
    date: DATE,
    lines: lines.map(buildLine),
    ...fields,
  });
}

/** By default credits ₹1,000 at 18%, in MONTH. */
export const issueCreditNote = (api, invoice, line = {}, date = DATE) =>
  api.post(`/invoices/${invoice.id}/credit-notes`, {
    date,
    reason: 'Overcharged',
    lines: [buildLine({qty: 1, ...line})],
  });

export const getUpload = (api, month = MONTH) =>
  api.get(`/gst/gstr1?month=${month}`);

export const getSummary = (api, month = MONTH) =>
  api.get(`/gst/gstr1/summary?month=${month}`);

/** Supplies `hsnSac` for the first line of `document`. */
export const supplyCode = (api, document, hsnSac = '998314', expectedCodes) =>
  api.post('/gst/gstr1/codes', {
    codes: [{documentId: document.id, lineNumbers: [1], hsnSac, expectedCodes}],
  });

export const markFiled = (api, fields = {month: MONTH}) =>
  api.post('/gst/gstr1/file', fields);
