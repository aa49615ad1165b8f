import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {
  createExportInvoice,
  LUT_SETTINGS,
  REMITTANCE,
  SEZ_CLIENT,
} from '../support/abroad.js';
import {
  closeMonth,
  fetchTallyFile,
  reopenMonth,
} from '../support/accounting.js';
import {createAdmin} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  refundReceipt,
  voidPayment,
} from '../support/advances.js';
import {createClient, recordPayment} from '../support/billing.js';
import {
  BUYERS,
  DATE,
  issueCreditNote,
  issueInvoiceTo,
  MONTH,
} from '../support/gstReturns.js';
import {createInvoiceImport} from '../support/imports.js';
import {describePostgres} from '../support/suites.js';
import {
  readLedgerNames,
  readVouchers,
  replayVouchers,
} from '../support/tallyReader.js';

// Amounts are in paise, and debits are positive.
describePostgres('Tally files', server => {
  let admin;

  const fetchVouchers = async month =>
    readVouchers(await fetchTallyFile(admin, month));
  const fetchLedgers = async month =>
    replayVouchers([await fetchTallyFile(admin, month)]).ledgers;
  const fetchMasters = () =>
    admin.get(`/accounting/tally/ledgers?month=${MONTH}`);
  const renameLedgers = ledgerNames =>
    admin.patch('/accounting/tally/settings', {ledgerNames});

  beforeEach(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
  });

  it('post a sale with its taxes and round-off', async () => {
    await issueInvoiceTo(admin, BUYERS.registered, [
      {qty: 1, unitPrice: '1005.50'},
    ]);

    assert.deepEqual(await fetchLedgers(), {
      'Kaveri Organics': 118_600,
      Sales: -100_550,
      'Output CGST': -9050,
      'Output SGST': -9050,
      'Round Off': 50,
    });
  });

  it("set a credit note against its invoice's bill", async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);
    await issueCreditNote(admin, invoice);

    const note = _.last(await fetchVouchers());

    assert.deepEqual(
      [note.type, note.entries[0].bills],
      [
        'Credit Note',
        [{name: invoice.number, type: 'Agst Ref', paise: -118_000}],
      ],
    );
  });

  it("narrate a foreign credit note's own amount", async () => {
    const invoice = await createExportInvoice(admin, {date: DATE});
    await issueCreditNote(admin, invoice, {unitPrice: 500});

    assert.equal(
      _.find(await fetchVouchers(), {type: 'Credit Note'}).narration,
      'Credit note CN/26-27/0001; USD 500.00; Against INV/26-27/0001',
    );
  });

  it('post bank charges and the exchange gain to their own ledgers', async () => {
    const invoice = await createExportInvoice(admin, {date: DATE});
    await recordPayment(admin, invoice, {date: DATE, ...REMITTANCE});

    assert.deepEqual(await fetchLedgers(), {
      'Export Sales': -22_108_125,
      Bank: 22_037_800,
      'Bank Charges': 237_200,
      'Exchange Gain or Loss': -166_875,
    });
  });

  it('post borne IGST to GST Refundable', async () => {
    await issueInvoiceTo(admin, SEZ_CLIENT, [{}], {taxOption: 'igst_borne'});

    assert.equal((await fetchLedgers())['GST Refundable'], 36_000);
  });

  it('post no tax under reverse charge', async () => {
    await issueInvoiceTo(admin, BUYERS.registered, [{}], {
      taxOption: 'reverse_charge',
    });

    assert.deepEqual(await fetchLedgers(), {
      'Kaveri Organics': 200_000,
      Sales: -200_000,
    });
  });

  it("keep the tax of an advance's unused part in GST on Advances", async () => {
    const client = await createClient(admin);
    const advance = await recordAdvance(admin, client, {date: DATE});
    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 30_000, DATE),
      35_400,
    );

    assert.equal((await fetchLedgers())['GST on Advances'], 1_260_000);
  });

  it('move the tax on a later refund to GST Refundable', async () => {
    const advance = await recordAdvance(admin, await createClient(admin));
    await refundReceipt(admin, advance, 11_800, DATE);

    assert.deepEqual(await fetchLedgers(), {
      'Kaveri Organics': 1_180_000,
      Bank: -1_180_000,
      'GST Refundable': 180_000,
      'GST on Advances': -180_000,
    });
  });

  describe('after a switch to quarterly filing', () => {
    const fetchRefundableGst = async () =>
      (await fetchLedgers())['GST Refundable'];

    beforeEach(async () => {
      const advance = await recordAdvance(admin, await createClient(admin));
      await refundReceipt(admin, advance, 11_800, DATE);
      await closeMonth(admin);
      await admin.patch('/organisation', {filingFrequency: 'quarterly'});
    });

    it("leave the tax on a closed month's refund where it was", async () => {
      assert.equal(await fetchRefundableGst(), 180_000);
    });

    it('net that tax once the whole quarter is reopened', async () => {
      await reopenMonth(admin, '2026-10');

      assert.equal(await fetchRefundableGst(), undefined);
    });
  });

  it("key each voucher by its record's id", async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);
    const payment = await recordPayment(admin, invoice, {date: DATE});

    assert.deepEqual(_.map(await fetchVouchers(), 'id'), [
      invoice.id,
      payment.receiptId,
    ]);
  });

  it('reverse a receipt that is voided after closing as a payment', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);
    const payment = await recordPayment(admin, invoice, {date: DATE});
    await closeMonth(admin);

    await voidPayment(admin, payment);

    assert.deepEqual(_.map(await fetchVouchers('2027-01'), 'type'), [
      'Payment',
    ]);
  });

  it('leave out imported invoices and opening money', async () => {
    await createInvoiceImport(admin);

    assert.deepEqual(await fetchVouchers('2026-02'), []);
  });

  it('keep markup and Indian scripts in a name, and replace its control characters', async () => {
    await issueInvoiceTo(admin, {name: 'शर्मा\u0007& <Sons> "ಕನ್ನಡ"'});

    assert.ok('शर्मा & <Sons> "ಕನ್ನಡ"' in (await fetchLedgers()));
  });

  it('give two clients of one name separate ledgers', async () => {
    await issueInvoiceTo(admin, BUYERS.registered);
    const {clientId} = await issueInvoiceTo(admin, BUYERS.unregistered);

    assert.equal(
      (await fetchLedgers())[`Kaveri Organics (${clientId.slice(-6)})`],
      236_000,
    );
  });

  describe('of a client who is renamed', () => {
    let clientId;

    const renameClient = () =>
      admin.patch(`/clients/${clientId}`, {name: 'Kaveri Foods'});
    const fetchClientLedgers = async () =>
      Object.keys(await fetchLedgers()).filter(name =>
        name.startsWith('Kaveri'),
      );

    beforeEach(async () => {
      ({clientId} = await issueInvoiceTo(admin, BUYERS.registered));
    });

    for (const path of ['tally', 'tally/ledgers', 'pack']) {
      it(`keep the name that /accounting/${path} exported`, async () => {
        await admin.get(`/accounting/${path}?month=${MONTH}`);

        await renameClient();

        assert.deepEqual(await fetchClientLedgers(), ['Kaveri Organics']);
      });
    }

    it('take the new name if no export had the old one', async () => {
      await fetchTallyFile(admin, '2026-11');

      await renameClient();

      assert.deepEqual(await fetchClientLedgers(), ['Kaveri Foods']);
    });

    it('give that ledger to no new client of the old name', async () => {
      await fetchTallyFile(admin);
      await renameClient();

      const invoice = await issueInvoiceTo(admin, BUYERS.unregistered);

      assert.deepEqual(await fetchClientLedgers(), [
        'Kaveri Organics',
        `Kaveri Organics (${invoice.clientId.slice(-6)})`,
      ]);
    });

    it('show the kept name in their settings', async () => {
      await fetchTallyFile(admin);
      await renameClient();

      const {exportedNames} = await admin.get('/accounting/tally/settings');

      assert.deepEqual(exportedNames, {[clientId]: 'Kaveri Organics'});
    });
  });

  it("use the accountant's names, and list exactly those ledgers as masters", async () => {
    const {clientId} = await issueInvoiceTo(admin, BUYERS.registeredInterState);
    await renameLedgers({sales: 'Design Fees', [clientId]: 'Kaveri (Pune)'});
    const expectedNames = ['Design Fees', 'Kaveri (Pune)', 'Output IGST'];

    assert.deepEqual(Object.keys(await fetchLedgers()).sort(), expectedNames);
    assert.deepEqual(
      readLedgerNames(await fetchMasters()).sort(),
      expectedNames,
    );
  });

  it('restore the default of a blank name, and keep the other names', async () => {
    await renameLedgers({sales: 'Design Fees', bank: 'HDFC Current'});

    assert.deepEqual((await renameLedgers({sales: ' '})).ledgerNames, {
      bank: 'HDFC Current',
    });
  });

  it('refuse a name for an unknown client', () =>
    assert.rejects(renameLedgers({[randomUUID()]: 'Nobody'}), {
      code: 'unknown_client',
    }));
});
