import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
  unapplyPayment,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {
  confirmLine,
  createFeeInvoices,
  importDeposit,
  listLines,
  UTR,
} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('deposits of money that the ledger knows', server => {
  let admin;
  let client;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin, {tdsRate: 10});
  });

  /** Two retainers of ₹49,167, the first recorded as paid with 30 paise more than the deposit. */
  async function importRoundedDeposit() {
    const [invoice] = await createFeeInvoices(admin, client, [41_667, 41_667]);
    const {receiptId} = await recordPayment(admin, invoice, {
      amount: '45000.30',
      tds: '4166.70',
      reference: UTR,
    });
    return {
      invoice,
      receiptId,
      line: await importDeposit(admin, {amount: '45000'}),
    };
  }

  it('offers only the recorded payment, with the difference', async () => {
    const {line} = await importRoundedDeposit();

    assert.deepEqual(
      line.suggestions.map(({kind, difference, isCertain}) => [
        kind,
        difference,
        isCertain,
      ]),
      [['recorded', '-0.30', false]],
    );
  });

  it('corrects the receipt to the amount of the deposit', async () => {
    const {invoice, receiptId, line} = await importRoundedDeposit();

    await confirmLine(admin, line, {
      replacesId: receiptId,
      allocations: [{invoiceId: invoice.id, amount: 45_000, tds: 4167}],
    });

    assertFields(await admin.get('/receivables'), {
      collectedThisMonth: '45000.00',
      outstanding: '49167.00',
    });
  });

  it('refuses to allocate it to another invoice by hand', async () => {
    const {line} = await importRoundedDeposit();
    const {items} = await admin.get(`/clients/${client.id}/open-invoices`);

    await assert.rejects(
      confirmLine(admin, line, {
        allocations: [{invoiceId: items[0].id, amount: 45_000}],
      }),
      {code: 'transfer_recorded'},
    );
  });

  it('finds a payment with its UTR, however wrong the date', async () => {
    const [invoice] = await createFeeInvoices(admin, client, [2000, 2000]);
    await recordPayment(admin, invoice, {date: '2026-01-07', reference: UTR});

    const {suggestions} = await importDeposit(admin);

    assert.deepEqual(_.map(suggestions, 'kind'), ['recorded']);
  });

  it('does not offer a second copy of a confirmed deposit for another invoice', async () => {
    await createFeeInvoices(admin, client, [2000, 2000]);
    await confirmLine(admin, await importDeposit(admin, {date: '2027-01-06'}));

    const {suggestions} = await importDeposit(admin);

    assert.deepEqual(_.map(suggestions, 'kind'), ['repeated']);
  });

  it('links a recorded advance', async () => {
    const {id} = await recordAdvance(admin, client, {
      date: TODAY,
      reference: UTR,
    });

    const line = await confirmLine(
      admin,
      await importDeposit(admin, {amount: '108000'}),
    );

    assert.deepEqual(_.map(line.receipts, 'id'), [id]);
  });

  it('records a deposit as an advance', async () => {
    const line = await confirmLine(admin, await importDeposit(admin), {
      clientId: client.id,
      onAccount: {kind: 'advance'},
    });

    assertFields(line.receipts[0], {
      voucherNumber: 'RV/26-27/0001',
      reference: UTR,
      unapplied: '2360.00',
    });
  });

  it('keeps a deposit confirmed when its payment is unapplied', async () => {
    await createFeeInvoices(admin, client, [2000]);
    const {payments} = await confirmLine(admin, await importDeposit(admin));

    await unapplyPayment(admin, payments[0]);

    assert.deepEqual(_.map(await listLines(admin), 'status'), ['confirmed']);
  });

  it('refuses to correct a receipt to more than its deposit', async () => {
    await createFeeInvoices(admin, client, [2000]);
    const {receipts} = await confirmLine(admin, await importDeposit(admin));

    await assert.rejects(
      recordExcess(admin, client, {replacesId: receipts[0].id}),
      {
        fields: {amount: 'The deposit has only ₹2,360.00 to apply.'},
      },
    );
  });

  for (const [share, fee] of [
    ['all', 50_000],
    ['40%', 125_000],
  ]) {
    describe(`an advance of ${share} of a fee, left among the deposits`, () => {
      let laterInvoice;

      beforeEach(async () => {
        await issueFeeInvoice(admin, client, 91_000, '2026-10-01');
        await importDeposit(admin, {date: '2026-12-20', amount: '54000'});
        laterInvoice = await issueFeeInvoice(admin, client, fee);
      });

      it('is offered for the invoice that is issued after it', async () => {
        const [{suggestions}] = await listLines(admin);

        assert.deepEqual(_.map(suggestions[0].allocations, 'invoiceId'), [
          laterInvoice.id,
        ]);
      });

      it('holds no reminder for an older invoice', async () => {
        const preview = await admin.get(
          `/clients/${client.id}/reminder-preview`,
        );

        assertFields(preview, {balance: '107380.00', heldCount: 0});
      });
    });
  }
});
