import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {unzipSync} from 'fflate';
import {
  createExportInvoice,
  LUT_SETTINGS,
  SEZ_CLIENT,
  US_CLIENT,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {applyReceipt, recordAdvance} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {
  BUYERS,
  DATE,
  getSummary,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  MONTH,
} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

describeApi('GSTR-1 by kind of supply', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
  });

  const issueExport = fields =>
    createExportInvoice(admin, {date: DATE, ...fields});

  async function downloadCsvLines(fileName) {
    const files = unzipSync(await admin.get(`/gst/gstr1/csv?month=${MONTH}`));
    return new TextDecoder().decode(files[fileName]).split('\r\n');
  }

  it('reports an export and its note in rupees, with no place of supply', async () => {
    await issueCreditNote(admin, await issueExport(), {unitPrice: 500});

    assertFields(await getUpload(admin), {
      exp: [
        {
          exp_typ: 'WOPAY',
          inv: [
            {
              inum: 'INV/26-27/0001',
              idt: '15-12-2026',
              val: 221081.25,
              itms: [{txval: 221081.25, rt: 18, iamt: 0, csamt: 0}],
            },
          ],
        },
      ],
      cdnur: [
        {
          typ: 'EXPWOP',
          ntty: 'C',
          nt_num: 'CN/26-27/0001',
          nt_dt: '15-12-2026',
          val: 44216.25,
          itms: [
            {num: 1801, itm_det: {txval: 44216.25, rt: 18, iamt: 0, csamt: 0}},
          ],
        },
      ],
    });
  });

  it('reports borne IGST as paid, in the HSN summary too', async () => {
    await issueExport({taxOption: 'igst_borne'});

    const {exp, hsn} = await getUpload(admin);

    assert.deepEqual(
      [exp[0].exp_typ, exp[0].inv[0].itms[0].iamt],
      ['WPAY', 39794.63],
    );
    assertFields(hsn.hsn_b2c[0], {txval: 221081.25, iamt: 39794.63});
  });

  it('does not take an export at 0% for nil-rated', async () => {
    await issueInvoiceTo(admin, US_CLIENT, [{gstRate: 0}], {exchangeRate: 88});

    const {exp, nil} = await getUpload(admin);

    assert.deepEqual([exp[0].inv[0].val, nil], [176000, undefined]);
  });

  for (const [buyer, taxOption, expected, taxes] of [
    [SEZ_CLIENT, 'lut', {inv_typ: 'SEWOP', rchrg: 'N'}, {iamt: 0}],
    [SEZ_CLIENT, 'igst_billed', {inv_typ: 'SEWP', rchrg: 'N'}, {iamt: 360}],
    [
      BUYERS.registered,
      'reverse_charge',
      {inv_typ: 'R', rchrg: 'Y'},
      {camt: 180, samt: 180},
    ],
  ]) {
    it(`marks an invoice and its note for ${taxOption}`, async () => {
      await issueCreditNote(
        admin,
        await issueInvoiceTo(admin, buyer, [{}], {taxOption}),
      );

      const {b2b, cdnr} = await getUpload(admin);

      assertFields(b2b[0].inv[0], {
        ...expected,
        pos: '29',
        itms: [{num: 1801, itm_det: {txval: 2000, rt: 18, csamt: 0, ...taxes}}],
      });
      assertFields(cdnr[0].nt[0], expected);
    });
  }

  it('separates nil-rated, exempt and non-GST lines, net of their notes', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.unregistered, [
      {gstRate: 0},
      {gstRate: 0, description: 'Tuition', qty: 4, zeroRateKind: 'exempt'},
      {gstRate: 0, description: 'Petrol', qty: 5, zeroRateKind: 'non_gst'},
    ]);
    await issueCreditNote(admin, invoice, {gstRate: 0, description: 'Tuition'});

    assert.deepEqual((await getUpload(admin)).nil.inv, [
      {sply_ty: 'INTRAB2C', nil_amt: 2000, expt_amt: 3000, ngsup_amt: 5000},
    ]);
  });

  it('writes exports and their notes in the offline tool’s layout', async () => {
    await issueCreditNote(admin, await issueExport(), {unitPrice: 500});

    assert.deepEqual(await downloadCsvLines('exp.csv'), [
      'Export Type,Invoice Number,Invoice date,Invoice Value,Port Code,Shipping Bill Number,Shipping Bill Date,Rate,Taxable Value,Cess Amount',
      'WOPAY,INV/26-27/0001,15-Dec-2026,221081.25,,,,18,221081.25,',
    ]);
    assert.equal(
      (await downloadCsvLines('cdnur.csv'))[1],
      'EXPWOP,CN/26-27/0001,15-Dec-2026,C,,44216.25,,18,44216.25,',
    );
  });

  it('names an SEZ supply in the CSV', async () => {
    await issueInvoiceTo(admin, SEZ_CLIENT);

    assert.match(
      (await downloadCsvLines('b2b.csv'))[1],
      /,N,,SEZ supplies without payment,/,
    );
  });

  const recordAdvanceFrom = async (client, taxOption, fields) =>
    recordAdvance(admin, await createClient(admin, client), {
      date: DATE,
      amount: 1180,
      onAccount: {tds: 0, taxOption},
      ...fields,
    });

  for (const [client, taxOption, expectedItems] of [
    [SEZ_CLIENT, 'lut', undefined],
    [BUYERS.registered, 'reverse_charge', undefined],
    [SEZ_CLIENT, 'igst_billed', [{ad_amt: 1000, rt: 18, iamt: 180, csamt: 0}]],
    [SEZ_CLIENT, 'igst_borne', [{ad_amt: 1180, rt: 18, iamt: 212.4, csamt: 0}]],
  ]) {
    it(`declares the seller’s own tax on an advance for ${taxOption}`, async () => {
      await recordAdvanceFrom(client, taxOption);

      assert.deepEqual((await getUpload(admin)).at?.[0].itms, expectedItems);
    });
  }

  it('lists a taxed export advance apart, at its receipt’s rate', async () => {
    const advance = await recordAdvanceFrom(US_CLIENT, 'igst_billed', {
      receivedInr: 106_200,
    });
    await applyReceipt(
      admin,
      advance,
      await issueExport({clientId: advance.clientId}),
      590,
    );

    assertFields((await getSummary(admin)).exportAdvances, {
      taxable: '45000.00',
      tax: '8100.00',
    });
    assert.equal((await getUpload(admin)).at, undefined);
  });
});
