import {buildLine, createInvoice} from './billing.js';
import {TODAY} from './server.js';

/** By default the ledger's example: ₹1,08,000 with ₹10,000 of TDS, in November. */
export const recordAdvance = (api, client, {onAccount, ...fields} = {}) =>
  api.post('/receipts', {
    clientId: client.id,
    date: '2026-11-10',
    method: 'bank',
    amount: 108_000,
    ...fields,
    onAccount: {kind: 'advance', tds: 10_000, ...onAccount},
  });

export const recordExcess = (api, client, fields = {}) =>
  api.post('/receipts', {
    clientId: client.id,
    date: TODAY,
    method: 'bank',
    amount: 5000,
    onAccount: {kind: 'excess'},
    ...fields,
  });

/** Issues an invoice of `fee` plus 18%. */
export const issueFeeInvoice = (api, client, fee, date = TODAY) =>
  createInvoice(api, {
    clientId: client.id,
    date,
    lines: [buildLine({qty: 1, unitPrice: fee})],
  });

export const applyReceipt = (api, receipt, invoice, amount, fields = {}) =>
  api.post(`/receipts/${receipt.id}/apply`, {
    invoiceId: invoice.id,
    amount,
    ...fields,
  });

export const refundReceipt = (api, receipt, amount, date = TODAY) =>
  api.post(`/receipts/${receipt.id}/refund`, {amount, date, method: 'bank'});

export const voidReceipt = (api, {id}) =>
  api.post(`/receipts/${id}/void`, {reason: 'Bounced'});

export const voidPayment = (api, {id}) =>
  api.post(`/payments/${id}/void`, {reason: 'Bounced'});

export const unapplyPayment = (api, {id}) =>
  api.post(`/payments/${id}/unapply`);

export const fetchReceipt = (api, {id}) => api.get(`/receipts/${id}`);
