import {buildLine, createInvoice, recordPayment} from './billing.js';
import {TODAY} from './server.js';

export const issueCreditNote = (api, invoice, fields) =>
  api.post(`/invoices/${invoice.id}/credit-notes`, {
    date: TODAY,
    reason: 'Billed in error',
    ...fields,
  });

export const creditRemainder = (api, invoice, fields) =>
  issueCreditNote(api, invoice, {whole: true, ...fields});

/** Credits `taxable` at 18%. */
export const creditAmount = (api, invoice, taxable, lineFields) =>
  issueCreditNote(api, invoice, {
    lines: [buildLine({qty: 1, unitPrice: taxable, ...lineFields})],
  });

/** Returns a note against a paid invoice, which leaves ₹2,360 owed to the client. */
export async function createUnusedCredit(api, invoiceFields) {
  const invoice = await createInvoice(api, invoiceFields);
  await recordPayment(api, invoice);
  return creditRemainder(api, invoice);
}

export const cancelCreditNote = (api, note) =>
  api.post(`/credit-notes/${note.id}/cancel`);

export const applyCredit = (api, note, invoice, amount) =>
  api.post(`/credit-notes/${note.id}/apply`, {invoiceId: invoice.id, amount});

export const refundCredit = (api, note, amount) =>
  api.post(`/credit-notes/${note.id}/refund`, {amount, method: 'bank'});

export const writeOffBalance = (api, invoice, amount) =>
  api.post(`/invoices/${invoice.id}/write-off`, {
    amount,
    reason: 'Client closed down',
  });

export const voidAdjustment = (api, {id}) =>
  api.post(`/adjustments/${id}/void`, {reason: 'Entered twice'});

export const fetchDocument = (api, {id}) => api.get(`/documents/${id}`);
