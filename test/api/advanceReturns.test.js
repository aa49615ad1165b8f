import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {unzipSync} from 'fflate';
import _ from 'lodash';
import Papa from 'papaparse';
import {createAdmin} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  refundReceipt,
  unapplyPayment,
  voidReceipt,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {getSummary, getUpload, markFiled} from '../support/gstReturns.js';
import {fetchStatement} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const NOVEMBER = '2026-11';
const DECEMBER = '2026-12';
const JANUARY = '2027-01';

/** The rows of `at` or `txpd` for `value`, within Karnataka at 18%. */
const buildRows = value => [
  {
    pos: '29',
    sply_ty: 'INTRA',
    itms: [
      {rt: 18, ad_amt: value, camt: value * 0.09, samt: value * 0.09, csamt: 0},
    ],
  },
];

describeApi('advances in GSTR-1', server => {
  let admin;
  let client;
  let advance;
  let novemberPayment;

  // An advance of ₹1,00,000 before tax, of which a November invoice uses ₹30,000.
  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin);
    advance = await recordAdvance(admin, client);
    const invoice = await issueFeeInvoice(admin, client, 30_000, '2026-11-20');
    novemberPayment = await applyReceipt(admin, advance, invoice, 35_400);
  });

  const fileNovember = () => markFiled(admin, {month: NOVEMBER});

  const applyRest = async date =>
    applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 200_000, date),
      82_600,
    );

  const fetchSections = async month =>
    _.pick(await getUpload(admin, month), ['at', 'txpd']);

  async function fetchSheet(month, name) {
    const files = unzipSync(await admin.get(`/gst/gstr1/csv?month=${month}`));
    return Papa.parse(Buffer.from(files[name]).toString(), {
      skipEmptyLines: true,
    }).data;
  }

  it('declares what the month of receipt did not invoice', async () => {
    await applyRest('2026-12-05');

    assert.deepEqual(await fetchSections(NOVEMBER), {at: buildRows(70_000)});
  });

  it('adjusts it in the month of the invoice that uses it', async () => {
    await applyRest('2026-12-05');

    assert.deepEqual(await fetchSections(DECEMBER), {txpd: buildRows(70_000)});
  });

  it('declares neither within one quarter', async () => {
    await applyRest('2026-12-05');

    const upload = await admin.get(`/gst/gstr1?quarter=${DECEMBER}`);

    assert.deepEqual(_.pick(upload, ['at', 'txpd']), {});
  });

  it('reverses the voucher’s own tax, whatever the invoice’s is', async () => {
    await admin.patch(`/clients/${client.id}`, {stateCode: '27'});
    await applyRest('2026-12-05');

    assert.deepEqual(await fetchSections(DECEMBER), {txpd: buildRows(70_000)});
  });

  it('counts a use for an earlier invoice on the date of the advance', async () => {
    await applyRest('2026-10-05');

    assert.deepEqual(await fetchSections(NOVEMBER), {});
  });

  it('moves a use in a filed month to the first open one', async () => {
    const invoice = await issueFeeInvoice(admin, client, 70_000, '2026-11-25');
    await fileNovember();

    await applyReceipt(admin, advance, invoice, 82_600);

    assert.deepEqual(await fetchSections(DECEMBER), {txpd: buildRows(70_000)});
  });

  it('moves a late voucher to the first open month', async () => {
    await fileNovember();

    await recordAdvance(admin, client);

    assert.deepEqual(await fetchSections(DECEMBER), {at: buildRows(100_000)});
  });

  it('forgets a use that is unapplied before filing', async () => {
    await unapplyPayment(admin, novemberPayment);

    assert.deepEqual(await fetchSections(NOVEMBER), {at: buildRows(100_000)});
  });

  it('declares a use that is unapplied after filing as a current advance', async () => {
    await fileNovember();

    await unapplyPayment(admin, novemberPayment);

    assert.deepEqual(await fetchSections(JANUARY), {at: buildRows(30_000)});
  });

  it('nets a refund in the month of receipt', async () => {
    await refundReceipt(admin, advance, 23_600, '2026-11-28');

    assert.deepEqual(await fetchSections(NOVEMBER), {at: buildRows(50_000)});
  });

  it('lists a later refund for the accountant, and nets nothing', async () => {
    await refundReceipt(admin, advance, 23_600);

    const {reclaimable} = await getSummary(admin, JANUARY);

    assertFields(reclaimable[0], {kind: 'refunded', tax: '3600.00'});
    assert.deepEqual(await fetchSections(JANUARY), {});
  });

  it('lists a void after filing for the accountant', async () => {
    await fileNovember();

    await voidReceipt(admin, advance);

    const {reclaimable} = await getSummary(admin, JANUARY);
    assertFields(reclaimable[0], {kind: 'voided', taxable: '70000.00'});
  });

  it('states a void after filing as a reversal on its own day', async () => {
    await fileNovember();

    await voidReceipt(admin, advance);

    const {entries} = await fetchStatement(admin, client.id, {
      from: TODAY,
      to: TODAY,
    });
    assert.deepEqual(_.map(entries, 'amount'), ['108000.00', '10000.00']);
  });

  it('declares both series of vouchers, with the cancelled ones', async () => {
    await voidReceipt(admin, await recordAdvance(admin, client));
    await refundReceipt(admin, advance, 100, '2026-11-28');

    const {doc_det: series} = (await getUpload(admin, NOVEMBER)).doc_issue;

    assert.deepEqual(
      series.map(({doc_num: nature, docs: [{totnum, cancel}]}) => [
        nature,
        totnum,
        cancel,
      ]),
      [
        [1, 1, 0],
        [6, 2, 1],
        [8, 1, 0],
      ],
    );
  });

  it('writes the offline tool’s sheet of advances received', async () => {
    assert.deepEqual(await fetchSheet(NOVEMBER, 'at.csv'), [
      [
        'Place Of Supply',
        'Applicable % of Tax Rate',
        'Rate',
        'Gross Advance Received',
        'Cess Amount',
      ],
      ['29-Karnataka', '', '18', '70000.00', ''],
    ]);
  });

  it('writes the offline tool’s sheet of advances adjusted', async () => {
    await applyRest('2026-12-05');

    assert.deepEqual(await fetchSheet(DECEMBER, 'atadj.csv'), [
      [
        'Place Of Supply',
        'Rate',
        'Applicable % of Tax Rate',
        'Gross Advance Adjusted',
        'Cess Amount',
      ],
      ['29-Karnataka', '18', '', '70000.00', ''],
    ]);
  });

  it('agrees with the tax report', async () => {
    await applyRest('2026-12-05');

    const report = await getReport(admin, 'tax', {
      from: '2026-12-01',
      to: '2026-12-31',
    });

    assert.equal(report.totalsWithAdvances.tax, '23400.00');
    assert.deepEqual(
      (await getSummary(admin, DECEMBER)).totals,
      report.totalsWithAdvances,
    );
  });

  it('refuses to mark a return filed after an advance has changed it', async () => {
    const {revision} = await getSummary(admin, NOVEMBER);
    await unapplyPayment(admin, novemberPayment);

    await assert.rejects(
      markFiled(admin, {month: NOVEMBER, expectedRevision: revision}),
      {code: 'return_changed'},
    );
  });
});
