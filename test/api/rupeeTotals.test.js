import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {
  buildFeeLines,
  createExportInvoice,
  LUT_SETTINGS,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient, createInvoice} from '../support/billing.js';
import {creditAmount, creditRemainder} from '../support/creditNotes.js';
import {BUYERS} from '../support/gstReturns.js';
import {createLakhInvoice} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {describeApi} from '../support/suites.js';

describeApi('company totals', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
  });

  const fetchTotals = async reportName =>
    (await getReport(admin, reportName)).totals;

  it('add rupee values', async () => {
    await createExportInvoice(admin);
    await createInvoice(admin);

    assertFields(await admin.get('/receivables'), {outstanding: '223441.25'});
    assertFields(await fetchTotals('revenue'), {revenue: '223081.25'});
  });

  it('rank debtors by rupee value', async () => {
    await createExportInvoice(admin);
    await createLakhInvoice(admin);

    const {items, next} = await admin.get('/receivables/clients?limit=1');
    const secondPage = await admin.get(`/receivables/clients?after=${next}`);

    assert.deepEqual(
      [...items, ...secondPage.items].map(row => [
        row.currency,
        row.balanceDue,
      ]),
      [
        ['USD', '2500.00'],
        ['INR', '118000.00'],
      ],
    );
  });

  it('include borne IGST, on the rupee value', async () => {
    await createExportInvoice(admin, {taxOption: 'igst_borne'});

    assertFields(await fetchTotals('tax'), {
      taxable: '221081.25',
      igst: '39794.63',
    });
  });

  it('leave out reverse-charge tax', async () => {
    const {id: clientId} = await createClient(admin, BUYERS.registered);
    await createInvoice(admin, {clientId, taxOption: 'reverse_charge'});

    assertFields(await fetchTotals('tax'), {taxable: '2000.00', tax: '0.00'});
  });

  it('keep no paisa of an invoice that is credited in parts', async () => {
    const invoice = await createExportInvoice(admin, {
      taxOption: 'igst_borne',
      lines: buildFeeLines(100.03),
    });

    await creditAmount(admin, invoice, 33.33);
    await creditAmount(admin, invoice, 33.33);
    await creditRemainder(admin, invoice);

    assertFields(await fetchTotals('tax'), {taxable: '0.00', tax: '0.00'});
    assertFields(await fetchTotals('revenue'), {
      revenue: '0.00',
      billed: '0.00',
    });
  });
});
