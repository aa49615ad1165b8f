import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createDraft, recordPayment} from '../support/billing.js';
import {
  createInvoiceImport,
  listRecords,
  sendImport,
  undoImport,
} from '../support/imports.js';
import {describePostgres} from '../support/suites.js';

const FILES = {
  clients: ['Name,State', 'Acme,29'],
  items: ['Name,Price,GST', 'Design,100,18'],
  invoices: [
    'Number,Client,State,Date,Total',
    'INV/26-27/0041,Acme,29,1/12/2026,100',
  ],
};

describePostgres('simultaneous imports', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  for (const [kind, file] of Object.entries(FILES)) {
    it(`creates ${kind} once`, async () => {
      const reports = await Promise.all(
        _.times(6, () => sendImport(admin, kind, file)),
      );

      assert.equal(_.sumBy(reports, 'created'), 1);
    });
  }

  it('is undone wholly before or after a payment', async () => {
    const record = await createInvoiceImport(admin);
    const [invoice] = await listRecords(admin, 'invoices');

    const [payment, undo] = await Promise.allSettled([
      recordPayment(admin, invoice, {amount: 100}),
      undoImport(admin, record),
    ]);

    const {status} = await admin.get(`/documents/${invoice.id}`);
    assert.deepEqual(
      [status, undo.value.keptCount],
      payment.status === 'fulfilled' ? ['partially_paid', 1] : ['cancelled', 0],
    );
  });

  it('runs wholly before or after the first Issue', async () => {
    const draft = await createDraft(admin);

    const [{created}, {number}] = await Promise.all([
      sendImport(admin, 'invoices', FILES.invoices),
      admin.post(`/invoices/${draft.id}/issue`),
    ]);

    assert.equal(number, created === 1 ? 'INV/26-27/0042' : 'INV/26-27/0001');
  });
});
