import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createClient, createDraft, recordPayment} from '../support/billing.js';
import {sendImport} from '../support/imports.js';
import {PAYMENT_DETAILS} from '../support/paymentLinks.js';
import {readPdf} from '../support/pdf.js';
import {
  buildReceipt,
  createLakhInvoices,
  fetchStatement,
} from '../support/receipts.js';
import {THIS_YEAR} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {spyOnPool} from '../support/workers.js';

const NOVEMBER = {from: '2026-11-01', to: '2026-11-30'};

describeApi('client statements', server => {
  let admin;
  let client;
  let invoices;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    client = await createClient(admin);
    invoices = await createLakhInvoices(admin, client, [
      '2026-10-31',
      '2026-11-01',
    ]);
  });

  async function fetchEntries(range) {
    const {entries} = await fetchStatement(admin, client.id, range);
    return entries.map(({kind, amount, balance}) => [kind, amount, balance]);
  }

  async function fetchPdfText(range) {
    const path = `/clients/${client.id}/statement/pdf?${new URLSearchParams(range)}`;
    return (await readPdf(await admin.get(path))).text;
  }

  const creditWholeInvoice = ({id}) =>
    admin.post(`/invoices/${id}/credit-notes`, {
      date: TODAY,
      reason: 'Work withdrawn',
      whole: true,
    });

  it('opens with what came before the period, and ignores what follows it', async () => {
    await recordPayment(admin, invoices[0], {amount: 1000, date: NOVEMBER.to});
    await recordPayment(admin, invoices[0], {amount: 50, date: '2026-12-01'});

    assertFields(await fetchStatement(admin, client.id, NOVEMBER), {
      openingBalance: '118000.00',
      closingBalance: '235000.00',
    });
  });

  it('shows one transfer as one payment, followed by its TDS', async () => {
    await admin.post('/receipts', buildReceipt(invoices));

    assert.deepEqual(await fetchEntries(), [
      ['invoice', '118000.00', '118000.00'],
      ['invoice', '118000.00', '236000.00'],
      ['payment', '-216000.00', '20000.00'],
      ['tds', '-20000.00', '0.00'],
    ]);
  });

  it('leaves out drafts, cancelled invoices and voided payments', async () => {
    await createDraft(admin, {clientId: client.id});
    await admin.post(`/invoices/${invoices[1].id}/cancel`);
    const {id} = await recordPayment(admin, invoices[0]);
    await admin.post(`/payments/${id}/void`, {reason: 'Bounced'});

    assert.deepEqual(await fetchEntries(), [
      ['invoice', '118000.00', '118000.00'],
    ]);
  });

  it('lists credit notes, refunds and write-offs, but not applied credit', async () => {
    await recordPayment(admin, invoices[0], {date: NOVEMBER.to});
    const note = await creditWholeInvoice(invoices[0]);
    const notePath = `/credit-notes/${note.id}`;
    await admin.post(`${notePath}/apply`, {
      invoiceId: invoices[1].id,
      amount: 100_000,
    });
    await admin.post(`${notePath}/refund`, {
      amount: 8000,
      date: TODAY,
      method: 'bank',
    });
    await admin.post(`/invoices/${invoices[1].id}/write-off`, {
      amount: 18_000,
      reason: 'Disputed',
    });

    assert.deepEqual(await fetchEntries({from: TODAY, to: TODAY}), [
      ['credit_note', '-118000.00', '0.00'],
      ['refund', '8000.00', '8000.00'],
      ['write_off', '-18000.00', '-10000.00'],
    ]);
  });

  it('rejects a reversed period', async () => {
    await assertFieldError(
      fetchStatement(admin, client.id, {from: TODAY, to: NOVEMBER.to}),
      'to',
    );
  });

  it('does not find another organisation’s client', async () => {
    await assert.rejects(fetchStatement(await createAdmin(server), client.id), {
      status: 404,
    });
  });

  it('prints the entries, the unpaid invoices and how to pay', async () => {
    await admin.post('/receipts', buildReceipt([invoices[0]]));

    const text = await fetchPdfText(THIS_YEAR);

    for (const expected of [
      /Test Studio LLP.*Kaveri Organics/,
      /How to pay.*50200012345678/,
      /Payment received by bank 1,08,000\.00 1,28,000\.00 Ref\. UTR4471/,
      /Closing balance 2,36,000\.00 1,18,000\.00 1,18,000\.00/,
      /Unpaid invoices.*INV\/26-27\/0002/,
    ]) {
      assert.match(text, expected);
    }
  });

  it('does not ask for payment of a past period’s balance', async () => {
    assert.doesNotMatch(await fetchPdfText(NOVEMBER), /How to pay|Unpaid/);
  });

  it('calculates a long ledger in a worker thread', async t => {
    await sendImport(admin, 'invoices', [
      'Number,Client,Date,Total',
      ..._.times(500, index => `OLD-${index},${client.name},${TODAY},100`),
    ]);
    const poolMock = spyOnPool(t, server, 'ledger');

    const {closingBalance} = await fetchStatement(admin, client.id, THIS_YEAR);

    assert.equal(closingBalance, '286000.00');
    assert.equal(poolMock.callCount(), 1);
  });
});
