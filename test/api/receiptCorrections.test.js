import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {recordAdvance, recordExcess} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {confirmLine, importDeposit, OTHER_UTR, UTR} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {creditAmount, fetchDocument} from '../support/creditNotes.js';
import {getSummary, getUpload, markFiled} from '../support/gstReturns.js';
import {getBalance} from '../support/paymentLinks.js';
import {
  buildReceipt,
  createLakhInvoices,
  fetchStatement,
} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('correcting a receipt', server => {
  let admin;
  let client;
  let invoice;
  let otherInvoice;

  // Two invoices of ₹1,18,000.
  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin);
    [invoice, otherInvoice] = await createLakhInvoices(admin, client, [
      TODAY,
      TODAY,
    ]);
  });

  const payHalf = (paidInvoice, reference = UTR) =>
    recordPayment(admin, paidInvoice, {amount: 59_000, reference});

  const correctReceipt = (replacesId, amount, reference = UTR) =>
    admin.post('/receipts', {
      ...buildReceipt([invoice], [{amount, tds: 0}]),
      reference,
      replacesId,
    });

  /** Confirms ₹59,000 of a ₹60,000 deposit for `invoice`. */
  const confirmPartOfDeposit = async () =>
    confirmLine(admin, await importDeposit(admin, {amount: '60000'}), {
      allocations: [{invoiceId: invoice.id, amount: 59_000}],
      remainder: 1000,
    });

  it('replaces it in one step', async () => {
    const {receiptId} = await payHalf(invoice);

    await correctReceipt(receiptId, 95_000);

    assert.equal(await getBalance(admin, invoice), '23000.00');
  });

  it('keeps it when the correction is refused', async () => {
    const {receiptId} = await payHalf(invoice);

    await assert.rejects(correctReceipt(receiptId, 118_001), {status: 422});

    assert.equal(await getBalance(admin, invoice), '59000.00');
  });

  it('keeps the credit of an invoice that was credited afterwards', async () => {
    const {receiptId} = await recordPayment(admin, invoice);
    const note = await creditAmount(admin, invoice, 1000);

    await correctReceipt(receiptId, 118_000);

    assertFields(await fetchDocument(admin, note), {unusedCredit: '1180.00'});
  });

  it('accepts its own reference when another receipt has the rest of the transfer', async () => {
    const {receiptId} = await payHalf(invoice);
    await recordExcess(admin, client, {reference: UTR});

    assertFields(await correctReceipt(receiptId, 58_000), {amount: '58000.00'});
  });

  it('leaves room for another part of a typed transfer', async () => {
    await correctReceipt((await payHalf(invoice)).receiptId, 58_000);

    assertFields(await payHalf(otherInvoice), {reference: UTR});
  });

  it('refuses another transfer’s reference for a deposit', async () => {
    await payHalf(invoice, OTHER_UTR);
    const {receipts} = await confirmPartOfDeposit();

    await assert.rejects(correctReceipt(receipts[0].id, 59_000, OTHER_UTR), {
      code: 'payment_reference_recorded',
    });
  });

  describe('when it is an advance in a filed return', () => {
    let filedUpload;

    // From ₹1,08,000 with ₹10,000 of TDS to half of each.
    beforeEach(async () => {
      const {id} = await recordAdvance(admin, client);
      await markFiled(admin, {month: '2026-11'});
      filedUpload = await getUpload(admin, '2026-11');
      await recordAdvance(admin, client, {
        replacesId: id,
        amount: 54_000,
        onAccount: {tds: 5000},
      });
    });

    it('states only the corrected money in its month', async () => {
      const range = {from: '2026-11-01', to: '2026-11-30'};

      assertFields(await fetchStatement(admin, client.id, range), {
        closingBalance: '-59000.00',
      });
    });

    it('reports only the corrected TDS in its quarter', async () => {
      const {quarters} = await getReport(admin, 'tds');

      assert.deepEqual(_.map(quarters, 'tds'), ['5000.00']);
    });

    it('leaves this month’s collections alone', async () => {
      assertFields(await admin.get('/receivables'), {
        collectedThisMonth: '0.00',
      });
    });

    it('leaves the filed return alone', async () => {
      assert.deepEqual(await getUpload(admin, '2026-11'), filedUpload);
    });

    it('lists the first voucher’s tax for the accountant', async () => {
      const {reclaimable} = await getSummary(admin, '2027-01');

      assertFields(reclaimable[0], {kind: 'voided', tax: '18000.00'});
    });
  });
});
