import {buildLine, createInvoice} from './billing.js';
import {THIS_YEAR} from './reports.js';
import {TODAY} from './server.js';

/** ₹1,00,000 at 18%, which totals ₹1,18,000. */
export const createLakhInvoice = (api, fields = {}) =>
  createInvoice(api, {
    lines: [buildLine({qty: 1, unitPrice: 100_000})],
    ...fields,
  });

/** Issues a ₹1,18,000 invoice to `client` on each of `dates`. */
export async function createLakhInvoices(api, client, dates) {
  const invoices = [];
  for (const date of dates) {
    invoices.push(await createLakhInvoice(api, {clientId: client.id, date}));
  }
  return invoices;
}

/** Settles each ₹1,18,000 invoice with 10% TDS, unless `overrides` has fields at its index. */
export const buildReceipt = (invoices, overrides = []) => ({
  clientId: invoices[0].clientId,
  date: TODAY,
  method: 'bank',
  reference: 'UTR4471',
  allocations: invoices.map((invoice, index) => ({
    invoiceId: invoice.id,
    amount: 108_000,
    tds: 10_000,
    ...overrides[index],
  })),
});

export const fetchBalances = (api, invoices) =>
  Promise.all(
    invoices.map(async ({id}) => (await api.get(`/documents/${id}`)).balance),
  );

export const fetchStatement = (api, clientId, range = THIS_YEAR) =>
  api.get(`/clients/${clientId}/statement?${new URLSearchParams(range)}`);
