import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {
  buildFeeLines,
  createExportInvoice,
  createRupeeExport,
  LUT_SETTINGS,
  REMITTANCE,
  US_CLIENT,
} from '../support/abroad.js';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {
  applyReceipt,
  fetchReceipt,
  recordExcess,
  voidPayment,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  applyCredit,
  creditAmount,
  fetchDocument,
  refundCredit,
} from '../support/creditNotes.js';
import {
  createLink,
  fetchPage,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {readPdf} from '../support/pdf.js';
import {listReceivedMails, sendReminder} from '../support/reminders.js';
import {getReport, getReportCsvRows, THIS_YEAR} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const COSTLY_REFUND = {amount: 500, method: 'bank', paidInr: 45_000};

describeApi('money from abroad', server => {
  let admin;
  let client;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, {
      ...LUT_SETTINGS,
      ...PAYMENT_DETAILS,
      bankSwift: 'hdfc in bb',
      foreignPaymentDetails: 'Wise: pay@studio.example',
    });
    client = await createClient(admin, {
      ...US_CLIENT,
      email: generateEmail('client'),
    });
    invoice = await createExportInvoice(admin, {clientId: client.id});
  });

  const issueInvoice = (fee, exchangeRate) =>
    createExportInvoice(admin, {
      clientId: client.id,
      lines: buildFeeLines(fee),
      exchangeRate,
    });

  describe('a receipt', () => {
    it('settles the invoice despite the charges, with an exchange gain', async () => {
      const payment = await recordPayment(admin, invoice, REMITTANCE);

      assertFields(payment, {currency: 'USD', exchangeGainInr: '1668.75'});
      assertFields(await admin.get('/receivables'), {
        outstanding: '0.00',
        collectedThisMonth: '220378.00',
      });
    });

    it('leaves the rest of the invoice at the invoice’s rate', async () => {
      const payment = await recordPayment(admin, invoice, {
        amount: 1000,
        receivedInr: 87_000,
      });

      assertFields(payment, {exchangeGainInr: '-1432.50'});
      assertFields(await fetchDocument(admin, invoice), {
        balance: '1500.00',
        balanceInr: '132648.75',
      });
    });

    for (const [code, fields] of [
      ['rupees_received_required', {}],
      ['currency_mismatch', {...REMITTANCE, currency: 'EUR'}],
      ['tds_requires_rupees', {...REMITTANCE, amount: 2400, tds: 100}],
    ]) {
      it(`is refused with ${code}`, () =>
        assert.rejects(recordPayment(admin, invoice, fields), {code}));
    }

    it('names the balance in the invoice’s currency', () =>
      assert.rejects(
        recordPayment(admin, invoice, {...REMITTANCE, amount: 2501}),
        {detail: 'This is more than the balance of $2,500.00.'},
      ));

    it('is not applied across currencies', async () => {
      const receipt = await recordExcess(admin, await createClient(admin));

      await assert.rejects(applyReceipt(admin, receipt, invoice, 100), {
        code: 'currency_mismatch',
      });
    });

    it('in rupees can have charges too', async () => {
      await recordPayment(admin, await createRupeeExport(admin), {
        chargesInr: 60,
      });

      assertFields(await admin.get('/receivables'), {
        outstanding: invoice.totalInr,
        collectedThisMonth: '1940.00',
      });
    });

    it('gives its last use what is left of its value', async () => {
      const receipt = await recordExcess(admin, client, {
        amount: 3,
        receivedInr: 250,
      });
      const values = [];

      for (const amount of [1, 1, 1]) {
        values.push(
          (await applyReceipt(admin, receipt, invoice, amount)).amountInr,
        );
      }

      assert.deepEqual(values, ['83.33', '83.33', '83.34']);
    });

    it('loses a voided share’s rupees and charges', async () => {
      const other = await issueInvoice(2500, 88);
      const receipt = await admin.post('/receipts', {
        clientId: client.id,
        date: TODAY,
        method: 'bank',
        receivedInr: 439_000,
        chargesInr: 1000,
        allocations: [invoice, other].map(({id}) => ({
          invoiceId: id,
          amount: 2500,
        })),
      });

      await voidPayment(admin, receipt.items[0]);

      assertFields(await fetchReceipt(admin, receipt), {
        amount: '2500.00',
        receivedInr: '219500.00',
        chargesInr: '500.00',
      });
      assertFields(await admin.get('/receivables'), {
        outstanding: invoice.totalInr,
      });
    });

    it('keeps its certificate through a correction', async () => {
      const {id} = await recordExcess(admin, client, {
        ...REMITTANCE,
        certificateNumber: 'FIRA-7',
      });

      assertFields(
        await recordExcess(admin, client, {
          receivedInr: 220_000,
          replacesId: id,
        }),
        {certificateNumber: 'FIRA-7'},
      );
    });
  });

  describe('credit', () => {
    let note;

    beforeEach(async () => {
      await recordPayment(admin, invoice, REMITTANCE);
      note = await creditAmount(admin, invoice, 500);
    });

    it('is valued at its own rate against another invoice’s', async () => {
      assertFields(
        await applyCredit(admin, note, await issueInvoice(500, 90), 500),
        {amountInr: '44216.25', exchangeGainInr: '-783.75'},
      );
    });

    it('is not refunded without the rupees paid', () =>
      assert.rejects(refundCredit(admin, note, 500), {
        code: 'rupees_paid_required',
      }));

    it('makes a loss if its refund costs more', async () => {
      const refund = await admin.post(
        `/credit-notes/${note.id}/refund`,
        COSTLY_REFUND,
      );

      assertFields(refund, {exchangeGainInr: '-783.75'});
    });
  });

  describe('the client', () => {
    it('is offered SWIFT and other services, and no UPI', async () => {
      const {html} = await fetchPage((await createLink(admin, invoice)).url);

      assert.match(html, /\$2,500\.00.*HDFCINBB.*Wise: pay@studio\.example/);
      assert.doesNotMatch(html, /UPI|₹/);
    });

    it('gets no link that offers only UPI', async () => {
      await admin.patch('/organisation', {
        bankAccountNumber: null,
        foreignPaymentDetails: null,
      });

      await assert.rejects(createLink(admin, invoice), {
        code: 'remittance_details_missing',
      });
    });

    it('reports a payment in their currency', async () => {
      await submitReport(await createLink(admin, invoice), {amount: '2,500'});
      const [report] = await listWaitingReports(admin);

      await admin.post(`/payment-reports/${report.id}/confirm`, REMITTANCE);

      assertFields(await fetchDocument(admin, invoice), {status: 'paid'});
    });

    it('is reminded in their currency', async () => {
      await sendReminder(admin, client);

      const [{text}] = await listReceivedMails(server, admin, client);

      assert.match(text, /Balance due: \$2,500\.00/);
    });

    it('gets a statement in their currency', async () => {
      const {text} = await readPdf(
        await admin.get(
          `/clients/${client.id}/statement/pdf?${new URLSearchParams(THIS_YEAR)}`,
        ),
      );

      assert.match(text, /Balance \$2,500\.00.*Debit \(USD\)/);
      assert.doesNotMatch(text, /UPI|₹/);
    });
  });

  describe('a certificate number', () => {
    let path;

    beforeEach(async () => {
      const {receiptId} = await recordPayment(admin, invoice, REMITTANCE);
      path = `/receipts/${receiptId}/certificate`;
      await admin.post(path, {
        certificateNumber: 'FIRA-7',
        expectedNumber: null,
      });
    });

    it('replaces the one that the user saw', async () => {
      const receipt = await admin.post(path, {
        certificateNumber: 'FIRA-8',
        expectedNumber: 'FIRA-7',
      });

      assert.equal(receipt.certificateNumber, 'FIRA-8');
    });

    it('does not replace one that the user has not seen', async () => {
      await assert.rejects(
        admin.post(path, {certificateNumber: 'FIRA-8', expectedNumber: null}),
        {code: 'certificate_changed'},
      );
    });
  });

  describe('the Exports report', () => {
    it('lists an invoice with its receipt, a later certificate and the gain', async () => {
      const {receiptId} = await recordPayment(admin, invoice, REMITTANCE);
      await admin.post(`/receipts/${receiptId}/certificate`, {
        certificateNumber: 'FIRA-7',
      });

      const [, row] = await getReportCsvRows(admin, 'exports');

      assert.equal(
        row.join(),
        'INV/26-27/0001,2027-01-07,Birch Labs Inc,United States,Under LUT,USD,2500.00,88.4325,221081.25,0.00,0.00,0.00,,1668.75,2027-01-07,,FIRA-7,2500.00,222750.00',
      );
    });

    it('nets the loss on a refunded credit note', async () => {
      await recordPayment(admin, invoice, REMITTANCE);
      const note = await creditAmount(admin, invoice, 500);
      await admin.post(`/credit-notes/${note.id}/refund`, COSTLY_REFUND);

      const {totals} = await getReport(admin, 'exports');

      assertFields(totals, {exchangeGainInr: '885.00'});
    });

    it('accounts for the part of an invoice that was credited', async () => {
      await creditAmount(admin, invoice, 500);

      const {invoices} = await getReport(admin, 'exports');

      assertFields(invoices[0], {amountAdjusted: '500.00', balance: '2000.00'});
    });

    it('counts the days since an unpaid export, and lists no other invoice', async () => {
      await createExportInvoice(admin, {date: '2026-12-28'});
      await createInvoice(admin);

      const {invoices} = await getReport(admin, 'exports');

      assert.deepEqual(_.map(invoices, 'daysUnpaid'), [10, 0]);
    });
  });
});
