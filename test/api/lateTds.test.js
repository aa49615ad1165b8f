import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {recordPayment} from '../support/billing.js';
import {
  creditAmount,
  fetchDocument,
  voidAdjustment,
} from '../support/creditNotes.js';
import {getBalance} from '../support/paymentLinks.js';
import {createLakhInvoice} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('TDS on an invoice of ₹1,18,000', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await createLakhInvoice(admin);
  });

  const recordTds = amount =>
    admin.post(`/invoices/${invoice.id}/tds`, {amount, date: TODAY});

  it('settles what a payment left', async () => {
    await recordPayment(admin, invoice, {amount: 108_000});

    await recordTds(10_000);

    assertFields(await fetchDocument(admin, invoice), {
      outcome: 'paid',
      amountTds: '10000.00',
    });
  });

  it('is in the TDS report', async () => {
    await recordTds(10_000);

    assert.equal((await getReport(admin, 'tds')).totals.tds, '10000.00');
  });

  it('can be undone', async () => {
    await voidAdjustment(admin, await recordTds(10_000));

    assert.equal(await getBalance(admin, invoice), '118000.00');
  });

  it('stops the invoice being cancelled', async () => {
    await recordTds(10_000);

    await assert.rejects(admin.post(`/invoices/${invoice.id}/cancel`), {
      code: 'invoice_has_adjustments',
    });
  });

  for (const [fieldName, sendTds] of Object.entries({
    amount: recordTds,
    tds: tds => recordPayment(admin, invoice, {amount: 1, tds}),
  })) {
    it(`cannot pass the taxable value that credit notes leave, in ${fieldName}`, async () => {
      await creditAmount(admin, invoice, 90_000);

      await assert.rejects(sendTds(11_799), {
        fields: {
          [fieldName]:
            'TDS cannot be more than the taxable value. Up to ₹10,000.00 fits.',
        },
      });
    });
  }
});
