import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createClient, recordPayment} from '../support/billing.js';
import {createLakhInvoice} from '../support/receipts.js';
import {getReport, getReportCsvRows} from '../support/reports.js';
import {describeApi} from '../support/suites.js';

describeApi('the TDS report', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, {fyStartMonth: 2});
    invoice = await createLakhInvoice(admin, {date: '2026-03-01'});
  });

  const deductTds = (date, tds, paidInvoice = invoice) =>
    recordPayment(admin, paidInvoice, {amount: 1000, date, tds});

  it('counts quarters from April, although the organisation’s year starts in February', async () => {
    await deductTds('2026-03-31', 1);
    await deductTds('2026-04-01', 20);
    await deductTds('2026-06-30', 300);
    await deductTds('2026-07-01', 4000);

    const {quarters} = await getReport(admin, 'tds', {
      from: '2026-02-01',
      to: '2027-01-31',
    });

    assert.deepEqual(
      quarters.map(({taxYear, quarter, tds}) => [taxYear, quarter, tds]),
      [
        ['25-26', 4, '1.00'],
        ['26-27', 1, '320.00'],
        ['26-27', 2, '4000.00'],
      ],
    );
  });

  it('leaves out voided payments and those without TDS', async () => {
    const {id} = await deductTds('2026-05-01', 100);
    await admin.post(`/payments/${id}/void`, {reason: 'Bounced'});
    await deductTds('2026-05-01', 0);

    assert.deepEqual((await getReport(admin, 'tds')).quarters, []);
  });

  it('exports a row for each client and quarter', async () => {
    const client = await createClient(admin, {name: 'Sahyadri'});
    const otherInvoice = await createLakhInvoice(admin, {
      clientId: client.id,
      date: '2026-04-01',
    });
    await deductTds('2026-05-01', 100);
    await deductTds('2026-05-02', 200, otherInvoice);
    await deductTds('2027-01-02', 50);

    assert.deepEqual(await getReportCsvRows(admin, 'tds'), [
      ['Quarter', 'Client', 'GSTIN', 'Payments', 'Received (INR)', 'TDS (INR)'],
      ['Q1 26-27', 'Sahyadri', '', '1', '1000.00', '200.00'],
      ['Q1 26-27', 'Kaveri Organics', '', '1', '1000.00', '100.00'],
      ['Q4 26-27', 'Kaveri Organics', '', '1', '1000.00', '50.00'],
      ['Total', '', '', '3', '3000.00', '350.00'],
    ]);
  });
});
