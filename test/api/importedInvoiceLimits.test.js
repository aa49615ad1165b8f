import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {
  creditRemainder,
  fetchDocument,
  writeOffBalance,
} from '../support/creditNotes.js';
import {importFile} from '../support/imports.js';
import {describeApi} from '../support/suites.js';

const PART_PAID_CSV = `Invoice Number,Client,Invoice Date,Due Date,Total,Balance
OLD-7,Kaveri Organics,2026-11-20,2026-12-20,5000,3000`;

describeApi('an imported, part-paid invoice', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    await createClient(admin);
    await importFile(admin, 'invoices', PART_PAID_CSV);
    [invoice] = (await admin.get('/documents')).items;
  });

  it('takes no credit note', () =>
    assert.rejects(creditRemainder(admin, invoice), {
      code: 'invoice_imported',
    }));

  it('cannot be made recurring', () =>
    assert.rejects(
      admin.post('/recurring-rules', {
        templateDocId: invoice.id,
        frequency: 'monthly',
        startDate: '2027-02-01',
      }),
      {code: 'invoice_imported'},
    ));

  it('can be written off', async () => {
    await writeOffBalance(admin, invoice, 3000);

    assertFields(await fetchDocument(admin, invoice), {balance: '0.00'});
  });

  it('can be cancelled, because it has no payment to void', async () => {
    assertFields(await admin.post(`/invoices/${invoice.id}/cancel`), {
      status: 'cancelled',
    });
  });

  it('stays open when revising it is rejected', async () => {
    await assert.rejects(admin.post(`/invoices/${invoice.id}/revise`), {
      code: 'invoice_imported',
    });

    assertFields(await fetchDocument(admin, invoice), {balance: '3000.00'});
  });
});
