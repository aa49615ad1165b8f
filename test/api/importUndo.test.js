import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {refundReceipt, voidPayment} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {confirmLine, importDeposit, listLines} from '../support/bank.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  getLatestImport,
  importFile,
  listRecords,
  undoImport,
} from '../support/imports.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {fetchStatement} from '../support/receipts.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const HEADER = 'Number,Client,State,Date,Total,Balance';
const PART_PAID = 'INV/26-27/0041,Acme,29,1/12/2026,11800,5000';
const UNPAID = 'INV/26-27/0045,Acme,29,2/12/2026,2360,2360';
const ADVANCE = 'ADV-1,Acme,29,3/12/2026,,300 Cr';

describeApi('undoing an import', server => {
  let admin;
  const importLines = (...lines) =>
    importFile(admin, 'invoices', [HEADER, ...lines]);
  const undoLatest = async () =>
    undoImport(admin, await getLatestImport(admin));
  const listInvoices = () => listRecords(admin, 'invoices');
  const getOldestInvoice = async () => _.last(await listInvoices());
  const issueNumber = async () => (await createInvoice(admin)).number;

  async function previewUndo() {
    const {id} = await getLatestImport(admin);
    return (await admin.get(`/imports/${id}`)).undo;
  }

  const listKeepReasons = async () =>
    _.map((await previewUndo()).kept, 'reason');

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('lists only invoice and statement imports, newest first', async () => {
    await importLines(PART_PAID, ADVANCE);
    await importFile(admin, 'clients', ['Name,State', 'Beta,29']);
    await importDeposit(admin);

    const {items} = await admin.get('/imports');

    assert.deepEqual(
      items.map(item => _.at(item, ['kind', 'recordCount'])),
      [
        ['statement', 1],
        ['invoices', 2],
      ],
    );
  });

  describe('of invoices', () => {
    it('says first what it will do', async () => {
      await importLines(PART_PAID, UNPAID, ADVANCE);

      assertFields(await previewUndo(), {
        invoices: {count: 2, amount: '7360.00'},
        credits: {count: 1, amount: '300.00'},
        forgottenNumberCount: 3,
        nextNumbers: ['INV/26-27/0001'],
        kept: [],
      });
    });

    it('cancels them', async () => {
      await importLines(PART_PAID, UNPAID);

      await undoLatest();

      assert.deepEqual(_.map(await listInvoices(), 'status'), [
        'cancelled',
        'cancelled',
      ]);
      assertFields(await getLatestImport(admin), {
        undoneAt: START_TIME,
        keptCount: 0,
      });
    });

    it('empties the client’s statement', async () => {
      await importLines(PART_PAID, ADVANCE);

      await undoLatest();

      const {clientId} = await getOldestInvoice();
      assertFields(await fetchStatement(admin, clientId), {
        entries: [],
        closingBalance: '0.00',
      });
    });

    it('lets the same file be imported again', async () => {
      await importLines(PART_PAID, ADVANCE);
      await undoLatest();

      assertFields(await importLines(PART_PAID, ADVANCE), {created: 2});
    });

    it('is refused once nothing is left', async () => {
      await importLines(UNPAID);
      await undoLatest();

      await assert.rejects(undoLatest(), {code: 'nothing_to_undo'});
    });

    it('keeps an invoice that has a payment', async () => {
      await importLines(PART_PAID, UNPAID);
      await recordPayment(admin, await getOldestInvoice(), {amount: 1000});

      const {undo} = await undoLatest();

      assertFields(undo.kept[0], {number: 'INV/26-27/0041', reason: 'settled'});
      assert.deepEqual(_.map(await listInvoices(), 'balance'), [
        '0.00',
        '4000.00',
      ]);
    });

    it('cancels a kept invoice after its payment is voided', async () => {
      await importLines(PART_PAID, UNPAID);
      const payment = await recordPayment(admin, await getOldestInvoice(), {
        amount: 1000,
      });
      await undoLatest();
      await voidPayment(admin, payment);

      await undoLatest();

      assertFields(await getOldestInvoice(), {status: 'cancelled'});
    });

    it('keeps an invoice whose client has reported a payment', async () => {
      await admin.patch('/organisation', PAYMENT_DETAILS);
      await importLines(UNPAID);

      await submitReport(await createLink(admin, await getOldestInvoice()));

      assert.deepEqual(await listKeepReasons(), ['reported']);
    });

    it('keeps opening money that is partly used', async () => {
      await importLines(ADVANCE);
      const [receipt] = await listRecords(admin, 'receipts');

      await refundReceipt(admin, receipt, 100);

      assert.deepEqual(await listKeepReasons(), ['used']);
    });
  });

  describe('and the series', () => {
    it('issues a forgotten number', async () => {
      await importLines('INV/26-27/0001,Acme,29,1/12/2026,100,100');

      await undoLatest();

      assert.equal(await issueNumber(), 'INV/26-27/0001');
    });

    it('returns to the number that an admin chose', async () => {
      await admin.patch('/organisation', {nextInvoiceSeq: {'26-27': 20}});
      await importLines(UNPAID);

      await undoLatest();

      assert.equal(await issueNumber(), 'INV/26-27/0020');
    });

    it('continues after an invoice that stays', async () => {
      await importLines(PART_PAID, UNPAID);
      await recordPayment(admin, await getOldestInvoice(), {amount: 1000});

      await undoLatest();

      assert.equal(await issueNumber(), 'INV/26-27/0042');
    });

    it('continues after a number that another import has', async () => {
      await importLines(PART_PAID);
      await importLines(PART_PAID, UNPAID);

      const {undo} = await undoLatest();

      assertFields(undo, {forgottenNumberCount: 1, sharedNumberCount: 1});
      assert.equal(await issueNumber(), 'INV/26-27/0042');
    });

    it('leaves a started series where it is', async () => {
      await importLines(UNPAID);
      await issueNumber();

      await undoLatest();

      assert.equal(await issueNumber(), 'INV/26-27/0047');
    });
  });

  describe('by cancelling one invoice', () => {
    async function importAndCancel() {
      await importLines(PART_PAID);
      await admin.post(`/invoices/${(await getOldestInvoice()).id}/cancel`, {});
    }

    it('lets its corrected row in once', async () => {
      await importAndCancel();
      const correctedLine = PART_PAID.replace('5000', '500');

      await importLines(correctedLine);

      assertFields(await importLines(correctedLine), {unchanged: 1});
      assertFields(await admin.get('/receivables'), {outstanding: '500.00'});
    });

    it('skips its unchanged row', async () => {
      await importAndCancel();

      assertFields(await importLines(PART_PAID), {
        created: 0,
        skipped: 1,
        receivablesTotal: '0.00',
      });
    });
  });

  describe('of a statement', () => {
    it('removes only its own deposits', async () => {
      await importDeposit(admin, {amount: '100'});
      await importDeposit(admin, {amount: '200'});

      await undoLatest();

      assert.deepEqual(_.map(await listLines(admin), 'amount'), ['100.00']);
    });

    it('keeps a confirmed deposit', async () => {
      const client = await createClient(admin, {name: 'Kaveri Organics'});
      await createInvoice(admin, {clientId: client.id});

      await confirmLine(admin, await importDeposit(admin));

      assert.deepEqual(await listKeepReasons(), ['confirmed']);
    });

    it('keeps an ignored deposit', async () => {
      const line = await importDeposit(admin);

      await admin.post(`/bank-lines/${line.id}/ignore`);

      assert.deepEqual(await listKeepReasons(), ['ignored']);
    });
  });
});
