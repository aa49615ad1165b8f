import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {
  buildLine,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  AT_MIDNIGHT,
  getReport,
  getReportCsvRows,
  LAST_YEAR,
} from '../support/reports.js';
import {describeApi} from '../support/suites.js';

const FIRST_QUARTER = {from: '2026-04-01', to: '2026-06-30'};

const buildSingleLine = (unitPrice, gstRate) =>
  buildLine({qty: 1, unitPrice, gstRate});

describeApi('revenue and tax reports', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
    // 2,000 + 360 = 2,360.
    await createInvoice(admin, {date: '2026-03-31'});
    // 162.51 + 11.25 (halves of 5.63) + 5.00 = 178.76, rounded to 179.
    const paidInvoice = await createInvoice(admin, {
      date: '2026-04-01',
      lines: [buildSingleLine('62.51', 18), buildSingleLine(100, 5)],
    });
    // 1,000 - 100 + IGST of 162 = 1,062.
    const partlyPaidInvoice = await createInvoice(admin, {
      date: '2026-06-30',
      placeOfSupply: '27',
      discount: 100,
      lines: [buildSingleLine(1000, '18.00')],
    });
    await recordPayment(admin, paidInvoice);
    await recordPayment(admin, partlyPaidInvoice, {amount: 62});
  });

  it('sums taxable value by invoice month, with empty months', async () => {
    assert.deepEqual(await getReport(admin, 'revenue', FIRST_QUARTER), {
      ...FIRST_QUARTER,
      totals: {invoiceCount: 2, revenue: '1062.51', billed: '1241.00'},
      months: [
        {
          month: '2026-04',
          invoiceCount: 1,
          revenue: '162.51',
          billed: '179.00',
        },
        {month: '2026-05', invoiceCount: 0, revenue: '0.00', billed: '0.00'},
        {
          month: '2026-06',
          invoiceCount: 1,
          revenue: '900.00',
          billed: '1062.00',
        },
      ],
    });
  });

  it('sums tax by rate as the invoices printed it', async () => {
    assert.deepEqual((await getReport(admin, 'tax')).rates, [
      {
        gstRate: '5',
        taxable: '100.00',
        cgst: '2.50',
        sgst: '2.50',
        igst: '0.00',
        tax: '5.00',
      },
      {
        gstRate: '18',
        taxable: '962.51',
        cgst: '5.63',
        sgst: '5.63',
        igst: '162.00',
        tax: '173.26',
      },
    ]);
  });

  it('keeps 31 March in the earlier financial year', async () => {
    const revenueReport = await getReport(admin, 'revenue', LAST_YEAR);
    const taxReport = await getReport(admin, 'tax', LAST_YEAR);

    assert.equal(revenueReport.totals.revenue, '2000.00');
    assert.equal(taxReport.totals.tax, '360.00');
  });

  it("uses the invoice date for invoices issued at India's midnight", async () => {
    server.clock.setTime(AT_MIDNIGHT);
    const otherAdmin = await createAdmin(server);
    await createInvoice(otherAdmin, {date: '2026-03-31'});
    await createInvoice(otherAdmin, {date: '2026-04-01', discount: 1000});

    assert.equal(
      (await getReport(otherAdmin, 'revenue')).totals.revenue,
      '1000.00',
    );
    assert.equal((await getReport(otherAdmin, 'tax')).totals.tax, '180.00');
  });

  it('reports revenue and no tax without a GSTIN', async () => {
    const otherAdmin = await createAdmin(server, {gstin: null});
    await createInvoice(otherAdmin);

    assert.equal(
      (await getReport(otherAdmin, 'revenue')).totals.revenue,
      '2000.00',
    );
    assert.deepEqual((await getReport(otherAdmin, 'tax')).rates, []);
  });

  for (const reportName of ['revenue', 'tax']) {
    it(`excludes drafts, quotes and cancelled invoices from ${reportName}`, async () => {
      const expected = await getReport(admin, reportName);
      await createDraft(admin);
      await createDraft(admin, {type: 'quote'});
      await admin.post(`/invoices/${(await createInvoice(admin)).id}/cancel`);

      assert.deepEqual(await getReport(admin, reportName), expected);
    });

    it(`gives a manager the ${reportName} report`, async () => {
      const manager = await addMember(server, admin, 'manager');

      assert.deepEqual(
        await getReport(manager, reportName),
        await getReport(admin, reportName),
      );
    });

    it(`refuses a member the ${reportName} report and its export`, async () => {
      const member = await addMember(server, admin, 'member');

      await assert.rejects(getReport(member, reportName), {status: 403});
      await assert.rejects(getReportCsvRows(member, reportName), {status: 403});
    });
  }

  it('explains a reversed range', () =>
    assert.rejects(
      getReport(admin, 'revenue', {from: '2026-04-02', to: '2026-04-01'}),
      {
        status: 422,
        fields: {
          to: 'The end date is before the start date. Choose a later one.',
        },
      },
    ));

  it('exports revenue', async () => {
    assert.deepEqual(await getReportCsvRows(admin, 'revenue', FIRST_QUARTER), [
      [
        'Month',
        'Invoices',
        'Revenue before tax (INR)',
        'Billed with tax (INR)',
      ],
      ['April 2026', '1', '162.51', '179.00'],
      ['May 2026', '0', '0.00', '0.00'],
      ['June 2026', '1', '900.00', '1062.00'],
      ['Total', '2', '1062.51', '1241.00'],
    ]);
  });

  it('exports tax', async () => {
    assert.deepEqual((await getReportCsvRows(admin, 'tax')).slice(1), [
      ['5', '100.00', '2.50', '2.50', '0.00', '5.00'],
      ['18', '962.51', '5.63', '5.63', '162.00', '173.26'],
      ['Total', '1062.51', '8.13', '8.13', '162.00', '178.26'],
    ]);
  });
});
