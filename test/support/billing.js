import {TODAY} from './server.js';

/** 2 × ₹1,000 at 18%, which totals ₹2,360. */
export const buildLine = (fields = {}) => ({
  description: 'Consulting',
  hsnSac: '998311',
  qty: 2,
  unitPrice: 1000,
  gstRate: 18,
  ...fields,
});

export const createClient = (api, fields = {}) =>
  api.post('/clients', {name: 'Kaveri Organics', stateCode: '29', ...fields});

export const createItem = (api, fields = {}) =>
  api.post('/items', {
    name: 'Design',
    kind: 'service',
    unit: 'hour',
    unitPrice: 1000,
    hsnSac: '998314',
    gstRate: 18,
    ...fields,
  });

export async function createDraft(api, fields = {}) {
  const clientId = fields.clientId ?? (await createClient(api)).id;
  return api.post('/documents', {
    type: 'invoice',
    date: TODAY,
    lines: [buildLine()],
    ...fields,
    clientId,
  });
}

export async function createInvoice(api, fields = {}) {
  const draft = await createDraft(api, fields);
  return api.post(`/invoices/${draft.id}/issue`);
}

export const recordPayment = (api, invoice, fields = {}) =>
  api.post('/payments', {
    invoiceId: invoice.id,
    amount: invoice.total,
    date: TODAY,
    method: 'bank',
    ...fields,
  });
