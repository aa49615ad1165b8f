import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {
  createExportInvoice,
  createRupeeExport,
  LUT_SETTINGS,
  REMITTANCE,
  US_CLIENT,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {voidReceipt} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {confirmLine, importDeposit} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {fetchDocument} from '../support/creditNotes.js';
import {describeApi} from '../support/suites.js';

describeApi('a deposit from abroad', server => {
  let admin;
  let client;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
    client = await createClient(admin, US_CLIENT);
    invoice = await createExportInvoice(admin, {clientId: client.id});
  });

  const importRemittance = fields =>
    importDeposit(admin, {
      narration: 'INW REMIT 0701I27012345',
      amount: '220378.00',
      ...fields,
    });

  it('near the invoice’s value is suggested, but never as certain', async () => {
    const {suggestions} = await importRemittance({
      narration: `INW BIRCH LABS INC ${invoice.number}`,
    });

    assert.deepEqual(
      suggestions.map(({kind, isCertain}) => [kind, isCertain]),
      [['remittance', false]],
    );
  });

  for (const fields of [
    {amount: '200000.00'},
    {narration: 'NEFT-R IYER'},
    {narration: 'NEFT-BIRCH LABS INC', amount: '2500.00'},
  ]) {
    it(`with ${JSON.stringify(fields)} is not suggested`, async () => {
      assert.deepEqual((await importRemittance(fields)).suggestions, []);
    });
  }

  it('gives its receipt the rupees received', async () => {
    const line = await importRemittance();

    const {status, receipts} = await confirmLine(admin, line, {
      ...line.suggestions[0],
      chargesInr: 2372,
    });

    assert.equal(status, 'confirmed');
    assertFields(receipts[0], {
      amount: '2500.00',
      receivedInr: '220378.00',
      chargesInr: '2372.00',
    });
  });

  it('reopens in rupees when its receipt is voided', async () => {
    const {id, receipts} = await confirmLine(admin, await importRemittance());

    await voidReceipt(admin, receipts[0]);

    assertFields(await admin.get(`/bank-lines/${id}`), {
      unmatchedAmount: '220378.00',
    });
  });

  it('is linked to a receipt that was typed', async () => {
    const {receiptId} = await recordPayment(admin, invoice, REMITTANCE);

    const {status, receipts} = await confirmLine(
      admin,
      await importRemittance(),
    );

    assert.deepEqual(
      [status, _.map(receipts, 'id')],
      ['confirmed', [receiptId]],
    );
  });

  it('a little short of a rupee export settles it, with charges', async () => {
    const rupeeInvoice = await createRupeeExport(admin);

    await confirmLine(
      admin,
      await importRemittance({
        narration: 'INW LINDE VERLAG GMBH',
        amount: '1940.00',
      }),
    );

    assertFields(await fetchDocument(admin, rupeeInvoice), {
      status: 'paid',
      amountTds: '0.00',
    });
  });
});
