import assert from 'node:assert/strict';
import {before, beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import {
  createExportInvoice,
  LUT_SETTINGS,
  SEZ_CLIENT,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {recordAdvance, refundReceipt} from '../support/advances.js';
import {createClient} from '../support/billing.js';
import {
  BUYERS,
  DATE,
  getSummary,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  markFiled,
  MONTH,
  supplyCode,
} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

const OCTOBER = '2026-10';

const getGstr3b = (api, month = MONTH) => api.get(`/gst/gstr3b?month=${month}`);

const listB2bNumbers = ({b2b}) => _.map(_.flatMap(b2b, 'inv'), 'inum');

describeApi('GSTR-3B', server => {
  let admin, gstr3b;

  before(async () => {
    admin = await createAdmin(server, LUT_SETTINGS);
    await issueCreditNote(
      admin,
      await issueInvoiceTo(admin, BUYERS.registered),
    );
    await issueInvoiceTo(admin, BUYERS.registeredInterState, [{}], {
      taxOption: 'reverse_charge',
    });
    await issueInvoiceTo(admin, BUYERS.unregisteredInterState, [
      {},
      {gstRate: 0},
      {gstRate: 0, zeroRateKind: 'exempt'},
      {gstRate: 0, zeroRateKind: 'non_gst'},
    ]);
    await issueInvoiceTo(admin, SEZ_CLIENT, [{}], {taxOption: 'igst_borne'});
    await createExportInvoice(admin, {date: DATE});
    await recordAdvance(
      admin,
      await createClient(admin, BUYERS.unregisteredInterState),
      {date: DATE},
    );
    gstr3b = await getGstr3b(admin);
  });

  it('nets notes and advances in 3.1(a), and takes no tax from reverse charge', () => {
    assert.deepEqual(gstr3b.sup_details.osup_det, {
      txval: 105_000,
      iamt: 18_360,
      camt: 90,
      samt: 90,
      csamt: 0,
    });
  });

  it('puts exports and SEZ supplies in 3.1(b), with borne IGST', () => {
    assert.deepEqual(gstr3b.sup_details.osup_zero, {
      txval: 223_081.25,
      iamt: 360,
      csamt: 0,
    });
  });

  it('splits lines at 0% between 3.1(c) and 3.1(e)', () => {
    assert.deepEqual(
      _.at(gstr3b.sup_details, ['osup_nil_exmp.txval', 'osup_nongst.txval']),
      [4000, 2000],
    );
  });

  it('lists inter-state supplies to unregistered clients in 3.2', () => {
    assert.deepEqual(gstr3b.inter_sup.unreg_details, [
      {pos: '27', txval: 102_000, iamt: 18_360},
    ]);
  });

  it('has the taxable value of GSTR-1', async () => {
    const summary = await getSummary(admin);

    assert.equal(summary.gstr3b.totals.taxable, summary.totals.taxable);
  });
});

describeApi('quarterly filing', server => {
  let admin, octoberInvoice, decemberInvoice;

  const getQuarterUpload = () => admin.get(`/gst/gstr1?quarter=${MONTH}`);

  beforeEach(async () => {
    admin = await createAdmin(server, {filingFrequency: 'quarterly'});
    const october = {date: '2026-10-15'};
    octoberInvoice = await issueInvoiceTo(
      admin,
      BUYERS.registered,
      [{}],
      october,
    );
    await issueCreditNote(admin, octoberInvoice, {}, october.date);
    await issueInvoiceTo(admin, BUYERS.unregistered, [{}], october);
    decemberInvoice = await issueInvoiceTo(admin, BUYERS.registered);
  });

  it('exports only B2B documents for the first month', async () => {
    const upload = await getUpload(admin, OCTOBER);

    assert.deepEqual(Object.keys(upload), [
      'gstin',
      'fp',
      'version',
      'hash',
      'b2b',
      'cdnr',
    ]);
  });

  it("exports the quarter's return for the third month", async () => {
    assert.deepEqual(await getUpload(admin), await getQuarterUpload());
  });

  it('keeps the documents of an IFF that is not marked filed in the quarter', async () => {
    await getUpload(admin, OCTOBER);

    assert.deepEqual(listB2bNumbers(await getQuarterUpload()), [
      octoberInvoice.number,
      decemberInvoice.number,
    ]);
  });

  it("does not count an IFF's export as the quarter's", async () => {
    await getUpload(admin, OCTOBER);

    assert.equal((await getSummary(admin)).lastExport, null);
  });

  it("nets a refund against its quarter's advance in the month's GSTR-3B", async () => {
    const advance = await recordAdvance(admin, await createClient(admin), {
      date: '2026-10-20',
    });
    await refundReceipt(admin, advance, 11_800, '2026-11-05');

    assert.equal(
      (await getGstr3b(admin, '2026-11')).sup_details.osup_det.camt,
      -900,
    );
  });

  it('accepts a missing code until the quarter is filed', async () => {
    const invoice = await issueInvoiceTo(
      admin,
      BUYERS.registered,
      [{hsnSac: null}],
      {date: '2026-10-20'},
    );
    await markFiled(admin, {month: OCTOBER});
    await supplyCode(admin, invoice);
    await markFiled(admin);

    await assert.rejects(supplyCode(admin, invoice), {
      code: 'return_codes_locked',
    });
  });

  describe('after an IFF is filed', () => {
    beforeEach(() => markFiled(admin, {month: OCTOBER}));

    it('leaves its documents out of the quarter', async () => {
      const upload = await getQuarterUpload();

      assert.deepEqual(
        [listB2bNumbers(upload), upload.cdnr],
        [[decemberInvoice.number], undefined],
      );
    });

    it('covers all three months in the other sections', async () => {
      const upload = await getQuarterUpload();

      assert.deepEqual(
        _.at(upload, [
          'b2cs[0].txval',
          'hsn.hsn_b2b[0].txval',
          'doc_issue.doc_det[0].docs[0].totnum',
        ]),
        [2000, 3000, 3],
      );
    });

    it("covers all three months in the quarter's GSTR-3B", async () => {
      const gstr3b = await admin.get(`/gst/gstr3b?quarter=${MONTH}`);

      assert.equal(gstr3b.sup_details.osup_det.txval, 5000);
    });

    it('leaves them out of a quarter that is unlocked', async () => {
      await markFiled(admin, {quarter: MONTH});
      await admin.post('/gst/gstr1/unlock', {quarter: MONTH});

      assert.deepEqual(listB2bNumbers(await getQuarterUpload()), [
        decemberInvoice.number,
      ]);
    });

    it('keeps the quarter quarterly when the setting changes', async () => {
      await admin.patch('/organisation', {filingFrequency: 'monthly'});

      assert.equal((await getSummary(admin)).period.kind, 'quarter');
    });
  });
});
