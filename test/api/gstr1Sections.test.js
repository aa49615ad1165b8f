import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  BUYERS,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  KARNATAKA_GSTIN,
} from '../support/gstReturns.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const listSections = upload =>
  _.intersection(Object.keys(upload), [
    'b2b',
    'b2cl',
    'b2cs',
    'cdnr',
    'cdnur',
    'nil',
  ]);

describeApi('GSTR-1 sections', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('writes only the header for a month without documents', async () => {
    const {gstin} = await admin.get('/organisation');

    assert.deepEqual(await getUpload(admin), {
      gstin,
      fp: '122026',
      version: 'GST3.2.4',
      hash: 'hash',
    });
  });

  it('lists an invoice to a registered client in b2b, with one item for each rate', async () => {
    await issueInvoiceTo(admin, BUYERS.registered, [{}, {}, {gstRate: 0.25}]);

    assert.deepEqual((await getUpload(admin)).b2b, [
      {
        ctin: KARNATAKA_GSTIN,
        inv: [
          {
            inum: 'INV/26-27/0001',
            idt: '15-12-2026',
            val: 6725,
            pos: '29',
            rchrg: 'N',
            inv_typ: 'R',
            itms: [
              {
                num: 26,
                itm_det: {
                  txval: 2000,
                  rt: 0.25,
                  camt: 2.5,
                  samt: 2.5,
                  csamt: 0,
                },
              },
              {
                num: 1801,
                itm_det: {txval: 4000, rt: 18, camt: 360, samt: 360, csamt: 0},
              },
            ],
          },
        ],
      },
    ]);
  });

  it('uses the GSTIN printed on the invoice after the client changes', async () => {
    const {clientId} = await issueInvoiceTo(admin, BUYERS.registered);
    await admin.patch(`/clients/${clientId}`, {gstin: null});

    assert.equal((await getUpload(admin)).b2b[0].ctin, KARNATAKA_GSTIN);
  });

  for (const [buyerName, unitPrice, total, section] of [
    ['unregisteredInterState', 84745.76, '100000.00', 'b2cs'],
    ['unregisteredInterState', 84746.61, '100001.00', 'b2cl'],
    ['unregistered', 84746.61, '100001.00', 'b2cs'],
    ['registeredInterState', 84746.61, '100001.00', 'b2b'],
  ]) {
    it(`puts a total of ${total} for buyer ${buyerName} in ${section}`, async () => {
      const invoice = await issueInvoiceTo(admin, BUYERS[buyerName], [
        {qty: 1, unitPrice},
      ]);

      assert.equal(invoice.total, total);
      assert.deepEqual(listSections(await getUpload(admin)), [section]);
    });
  }

  it('sums b2cs by place of supply and rate', async () => {
    await issueInvoiceTo(admin, BUYERS.unregistered);
    await issueInvoiceTo(admin, BUYERS.unregistered);
    await issueInvoiceTo(admin, BUYERS.unregisteredInterState);

    const common = {typ: 'OE', rt: 18, csamt: 0};
    assert.deepEqual((await getUpload(admin)).b2cs, [
      {...common, sply_ty: 'INTER', pos: '27', txval: 2000, iamt: 360},
      {
        ...common,
        sply_ty: 'INTRA',
        pos: '29',
        txval: 4000,
        camt: 360,
        samt: 360,
      },
    ]);
  });

  it('moves the nil-rated line of a mixed invoice to nil, and keeps the invoice value', async () => {
    await issueInvoiceTo(admin, BUYERS.registeredInterState, [
      {},
      {gstRate: 0},
    ]);

    const {b2b, nil} = await getUpload(admin);

    assertFields(b2b[0].inv[0], {
      val: 4360,
      itms: [{num: 1801, itm_det: {txval: 2000, rt: 18, iamt: 360, csamt: 0}}],
    });
    assert.deepEqual(nil.inv, [
      {sply_ty: 'INTRB2B', nil_amt: 2000, expt_amt: 0, ngsup_amt: 0},
    ]);
  });

  it('nets a wholly nil-rated invoice and its note in nil alone', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered, [
      {gstRate: 0},
    ]);
    await issueCreditNote(admin, invoice, {gstRate: 0});

    const upload = await getUpload(admin);

    assert.deepEqual(listSections(upload), ['nil']);
    assertFields(upload.nil.inv[0], {sply_ty: 'INTRAB2B', nil_amt: 1000});
  });

  it('lists a note to a registered client in cdnr, with positive amounts', async () => {
    await issueCreditNote(
      admin,
      await issueInvoiceTo(admin, BUYERS.registered),
    );

    assert.deepEqual((await getUpload(admin)).cdnr, [
      {
        ctin: KARNATAKA_GSTIN,
        nt: [
          {
            ntty: 'C',
            nt_num: 'CN/26-27/0001',
            nt_dt: '15-12-2026',
            val: 1180,
            pos: '29',
            rchrg: 'N',
            inv_typ: 'R',
            itms: [
              {
                num: 1801,
                itm_det: {txval: 1000, rt: 18, camt: 90, samt: 90, csamt: 0},
              },
            ],
          },
        ],
      },
    ]);
  });

  it('lists a small note against an earlier b2cl invoice in cdnur', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.unregisteredInterState, [
      {qty: 100},
    ]);
    await issueCreditNote(admin, invoice, {}, TODAY);

    const upload = await getUpload(admin, '2027-01');

    assert.deepEqual(listSections(upload), ['cdnur']);
    assertFields(upload.cdnur[0], {typ: 'B2CL', pos: '27', val: 1180});
  });

  it('classifies a note by the threshold on the date of its invoice', async () => {
    const invoice = await issueInvoiceTo(
      admin,
      BUYERS.unregisteredInterState,
      [{qty: 100}],
      {date: '2024-07-31'},
    );
    await issueCreditNote(admin, invoice, {}, '2025-06-02');

    assert.deepEqual(listSections(await getUpload(admin, '2025-06')), ['b2cs']);
  });

  it('nets a note against an earlier b2cs invoice into a negative row', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.unregistered);
    await issueCreditNote(admin, invoice, {}, TODAY);

    const {b2cs} = await getUpload(admin, '2027-01');

    assertFields(b2cs[0], {txval: -1000, camt: -90, samt: -90});
  });

  it('reports no amount for cancelled documents', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);
    const note = await issueCreditNote(admin, invoice);
    await admin.post(`/credit-notes/${note.id}/cancel`);
    await admin.post(`/invoices/${invoice.id}/cancel`);

    assert.deepEqual(Object.keys(await getUpload(admin)), [
      'gstin',
      'fp',
      'version',
      'hash',
      'doc_issue',
    ]);
  });

  it('covers a quarter from its first day to its last, under its last month', async () => {
    for (const date of [
      '2026-09-30',
      '2026-10-01',
      '2026-12-31',
      '2027-01-01',
    ]) {
      await issueInvoiceTo(admin, BUYERS.registered, [{}], {date});
    }

    const {fp, b2b} = await admin.get('/gst/gstr1?quarter=2026-11');

    assert.equal(fp, '122026');
    assert.deepEqual(_.map(b2b[0].inv, 'idt'), ['01-10-2026', '31-12-2026']);
  });
});
