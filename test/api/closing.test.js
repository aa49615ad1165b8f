import assert from 'node:assert/strict';
import {before, beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {closeMonth, reopenMonth} from '../support/accounting.js';
import {createAdmin} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
  refundReceipt,
  unapplyPayment,
  voidPayment,
  voidReceipt,
} from '../support/advances.js';
import {assertFieldError} from '../support/apiClient.js';
import {confirmLine, importDeposit} from '../support/bank.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {cancelCreditNote, voidAdjustment} from '../support/creditNotes.js';
import {DATE, getSummary, issueCreditNote} from '../support/gstReturns.js';
import {
  createInvoiceImport,
  importFile,
  undoImport,
} from '../support/imports.js';
import {
  buildReceipt,
  createLakhInvoices,
  fetchStatement,
} from '../support/receipts.js';
import {createRule, listRuns, runDailyJobOn} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const DECEMBER = {from: '2026-12-01', to: '2026-12-31'};
const JANUARY = {from: '2027-01-01', to: '2027-01-31'};
const MONTH_CLOSED = {status: 409, code: 'month_closed'};

const adjustInvoice = (api, {id}, action, fields) =>
  api.post(`/invoices/${id}/${action}`, {amount: 100, date: DATE, ...fields});

describeApi('a closed month', server => {
  describe('refuses', () => {
    let admin, client, invoice, note, excess, pastImport;

    before(async () => {
      admin = await createAdmin(server);
      client = await createClient(admin);
      invoice = await createInvoice(admin, {clientId: client.id, date: DATE});
      note = await issueCreditNote(
        admin,
        await issueFeeInvoice(admin, client, 9000, DATE),
      );
      excess = await recordExcess(admin, client, {date: DATE});
      pastImport = await createInvoiceImport(admin);
      await closeMonth(admin);
    });

    const REFUSED_WRITES = {
      'an issue': () => createInvoice(admin, {date: DATE}),
      'an issue in an earlier month': () =>
        createInvoice(admin, {date: '2026-06-30'}),
      'a cancellation': () => admin.post(`/invoices/${invoice.id}/cancel`),
      'a revision': () => admin.post(`/invoices/${invoice.id}/revise`),
      'a credit note': () => issueCreditNote(admin, invoice),
      "a credit note's cancellation": () => cancelCreditNote(admin, note),
      'a payment': () => recordPayment(admin, invoice, {date: DATE}),
      'a deposit': async () =>
        confirmLine(admin, await importDeposit(admin, {date: DATE})),
      TDS: () => adjustInvoice(admin, invoice, 'tds'),
      'a write-off': () =>
        adjustInvoice(admin, invoice, 'write-off', {reason: 'Short paid'}),
      'a refund': () => refundReceipt(admin, excess, 100, DATE),
      'a correction that keeps its date': () =>
        recordExcess(admin, client, {date: DATE, replacesId: excess.id}),
      "an import's undo": () => undoImport(admin, pastImport),
    };

    for (const [name, sendWrite] of Object.entries(REFUSED_WRITES)) {
      it(name, () => assert.rejects(sendWrite(), MONTH_CLOSED));
    }

    it('new TDS on its receipt', () =>
      assert.rejects(applyReceipt(admin, excess, invoice, 1000, {tds: 100}), {
        code: 'receipt_month_closed',
      }));

    it('the imported rows that are dated in it, with their new clients', async () => {
      const report = await importFile(admin, 'invoices', [
        'Number,Client,State,Date,Balance',
        'A-1,Coorg Coffee,29,20/12/2026,5000',
        'A-2,Nilgiri Teas,29,20/12/2026,300 Cr',
        `A-3,${(await admin.get('/clients?q=Malabar')).items[0].name},29,20/12/2026,400 Cr`,
        'A-4,Konkan Cashews,29,02/01/2027,5000',
      ]);

      assert.deepEqual(
        [_.map(report.problems, 'row'), report.clientsCreated],
        [[2, 3, 4], 1],
      );
    });

    it('to issue a recurring run, which stays a draft', async () => {
      const rule = await createRule(admin, {startDate: DATE, autoIssue: true});

      const api = await runDailyJobOn(server, admin, TODAY);

      assert.deepEqual(_.map(await listRuns(api, rule), 'status'), ['draft']);
    });
  });

  describe('with a receipt for two invoices', () => {
    let admin, client, invoices, receipt;

    async function listJanuaryEntries() {
      const {entries} = await fetchStatement(admin, client.id, JANUARY);
      return entries.map(({kind, amount}) => `${kind} ${amount}`);
    }

    const getCollected = async range =>
      (await server.parts.store.ledger.sumCollected(admin.member.orgId, range))
        .amount;

    beforeEach(async () => {
      admin = await createAdmin(server);
      client = await createClient(admin);
      invoices = await createLakhInvoices(admin, client, [DATE, DATE, DATE]);
      receipt = await admin.post('/receipts', {
        ...buildReceipt(invoices.slice(0, 2)),
        date: DATE,
      });
    });

    it('reverses a voided share today', async () => {
      await closeMonth(admin);

      await voidPayment(admin, receipt.items[0]);

      assert.deepEqual(await listJanuaryEntries(), [
        'payment 108000.00',
        'tds 10000.00',
      ]);
    });

    it('reverses the rest of the receipt only once', async () => {
      await closeMonth(admin);
      await voidPayment(admin, receipt.items[0]);

      await voidReceipt(admin, receipt);

      assert.deepEqual(await listJanuaryEntries(), [
        'payment 216000.00',
        'tds 20000.00',
      ]);
    });

    it("takes a voided share off this month's Collected", async () => {
      await closeMonth(admin);

      await voidPayment(admin, receipt.items[0]);

      assert.deepEqual(
        [await getCollected(DECEMBER), await getCollected(JANUARY)],
        ['216000.00', '-108000.00'],
      );
    });

    it('reverses only the TDS of an unapplied payment', async () => {
      await closeMonth(admin);

      await unapplyPayment(admin, receipt.items[0]);

      assert.deepEqual(await listJanuaryEntries(), ['tds 10000.00']);
    });

    it('reverses a corrected receipt', async () => {
      await closeMonth(admin);

      await recordExcess(admin, client, {replacesId: receipt.id});

      assert.deepEqual(await listJanuaryEntries(), [
        'payment 216000.00',
        'tds 20000.00',
        'payment -5000.00',
      ]);
    });

    it('reverses a voided write-off', async () => {
      const writeOff = await adjustInvoice(admin, invoices[2], 'write-off', {
        reason: 'Short paid',
      });
      await closeMonth(admin);

      await voidAdjustment(admin, writeOff);

      assert.deepEqual(await listJanuaryEntries(), ['write_off 100.00']);
    });

    it("declares the tax of an advance's voided refund again this month", async () => {
      const advance = await recordAdvance(admin, client, {date: DATE});
      const refund = await refundReceipt(admin, advance, 11_800, DATE);
      await closeMonth(admin);

      await voidAdjustment(admin, refund);

      assert.equal(
        (await getSummary(admin, '2027-01')).sections.at.tax,
        '1800.00',
      );
    });

    it('erases a payment that is voided after an earlier month is reopened', async () => {
      await closeMonth(admin);
      await reopenMonth(admin, '2026-10');

      await voidPayment(admin, receipt.items[0]);

      assert.deepEqual(await listJanuaryEntries(), []);
    });
  });

  describe('as a state', () => {
    let admin;

    before(async () => {
      admin = await createAdmin(server);
      await closeMonth(admin, '2026-11');
    });

    it("is the organisation's closedThrough, which an edit cannot move", async () => {
      const organisation = await admin.patch('/organisation', {
        closedThrough: null,
      });

      assert.equal(organisation.closedThrough, '2026-11-30');
    });

    it('cannot move back by closing an earlier month', () =>
      assert.rejects(closeMonth(admin, '2026-10'), {
        code: 'month_already_closed',
      }));

    it('needs the month to have ended', () =>
      assert.rejects(closeMonth(admin, '2027-01'), {code: 'month_not_ended'}));

    it('cannot move forward by reopening a later month', () =>
      assert.rejects(reopenMonth(admin, '2027-02'), {
        code: 'month_not_closed',
      }));

    it('needs a reason to be reopened', () =>
      assertFieldError(
        admin.post('/accounting/reopen', {month: '2026-11'}),
        'reason',
      ));
  });
});
