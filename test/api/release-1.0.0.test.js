import {beforeEach, it} from 'node:test';
import {createAdmin, PASSWORD} from '../support/accounts.js';
import {assertFields, createApiClient} from '../support/apiClient.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

// Programs were written from that release's manual, so never change these requests or expected values.
describeApi('the API walk-through of release 1.0.0', server => {
  let api;
  let invoiceId;

  const issueInvoice = () =>
    api.post(`/invoices/${invoiceId}/issue`, {expectedTotal: 2360});

  beforeEach(async () => {
    const {email} = await createAdmin(server);
    const {accessToken} = await server.anonymous.post('/auth/login', {
      email,
      password: PASSWORD,
    });
    api = createApiClient(server.url, {accessToken});
    const client = await api.post('/clients', {
      name: 'Tunga Foods',
      stateCode: '29',
    });
    const draft = await api.post('/documents', {
      type: 'invoice',
      clientId: client.id,
      date: TODAY,
      lines: [
        {description: 'Consulting', qty: 2, unitPrice: 1000, gstRate: 18},
      ],
    });
    invoiceId = draft.id;
  });

  it('issues the invoice with CGST and SGST', async () => {
    assertFields(await issueInvoice(), {
      status: 'issued',
      cgst: '180.00',
      sgst: '180.00',
      total: '2360.00',
    });
  });

  it('records a payment once when it is sent twice with one key', async () => {
    await issueInvoice();
    const payment = {invoiceId, amount: 1000, date: TODAY, method: 'upi'};
    const headers = {'Idempotency-Key': `first-${invoiceId}`};

    await api.post('/payments', payment, headers);
    await api.post('/payments', payment, headers);

    assertFields(await api.get(`/documents/${invoiceId}`), {
      status: 'partially_paid',
      balance: '1360.00',
    });
  });
});
