import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {recalculateDraft} from '../documents/draft.js';
import {applyReportedLines} from '../gst/gstr1/lines.js';
import {fromPaise, sumMoney, sumMoneyBy} from '../money.js';
import {buildUploadEntry} from './upload.js';

const SELLER = {
  name: 'Neem Studio LLP',
  gstin: '29AAAAA0000A1ZY',
  stateCode: '29',
  address: '4 Lake Road',
  city: 'Bengaluru',
  pinCode: '560001',
};
const DOMESTIC = {
  name: 'Teak Foods',
  gstin: '29BBBBB1111B1ZJ',
  stateCode: '29',
  gstCategory: 'domestic',
  currency: 'INR',
  billingAddress: '12 Palace Road',
  city: 'Mysuru',
  pinCode: '570001',
};
const SEZ = {...DOMESTIC, gstCategory: 'sez'};
const OVERSEAS = {
  ...DOMESTIC,
  gstin: null,
  stateCode: '96',
  gstCategory: 'overseas',
  country: 'US',
  currency: 'USD',
  city: 'Austin',
  pinCode: null,
};

const buildLine = fields => ({
  description: 'App design',
  hsnSac: '998314',
  qty: '1',
  unitPrice: '2500.00',
  gstRate: '18',
  ...fields,
});

function buildDocument(buyer, {lines = [{}], ...fields} = {}) {
  const document = recalculateDraft(
    {
      type: 'invoice',
      number: 'INV/26-27/0042',
      date: '2027-01-07',
      discount: '0.00',
      exchangeRate: '88.4325',
      lines: lines.map(buildLine),
      ...fields,
    },
    {organisation: SELLER, client: buyer},
  );
  const [{lines: reportedLines}] = applyReportedLines([document], []);
  return {...document, seller: SELLER, buyer, reportedLines};
}

const buildEntry = (buyer, fields) =>
  buildUploadEntry(buildDocument(buyer, fields));

const assertFields = (record, expected) =>
  assert.deepEqual(_.pick(record, Object.keys(expected)), expected);

describe('buildUploadEntry', () => {
  for (const [buyer, taxOption, SupTyp, IgstVal, TotItemVal, TotInvVal] of [
    [DOMESTIC, null, 'B2B', 0, 2950, 2950],
    [DOMESTIC, 'reverse_charge', 'B2B', 0, 2500, 2500],
    [SEZ, 'lut', 'SEZWOP', 0, 2500, 2500],
    [SEZ, 'igst_billed', 'SEZWPA', 450, 2950, 2950],
    [SEZ, 'igst_borne', 'SEZWPA', 450, 2950, 2500],
    [OVERSEAS, 'lut', 'EXPWOP', 0, 221081.25, 221081.25],
    [OVERSEAS, 'igst_billed', 'EXPWP', 39794.63, 260875.88, 260875.88],
    [OVERSEAS, 'igst_borne', 'EXPWP', 39794.63, 221081.25, 221081.25],
  ]) {
    it(`values gstCategory=${buyer.gstCategory} with taxOption=${taxOption}`, () => {
      const {TranDtls, ItemList, ValDtls} = buildEntry(buyer, {taxOption});

      assertFields(
        {...TranDtls, ...ItemList[0], ...ValDtls},
        {SupTyp, IgstVal, TotItemVal, TotInvVal, GstRt: 18, RndOffAmt: 0},
      );
    });
  }

  it('uses the earlier SEZ code before 2027', () => {
    const entry = buildEntry(SEZ, {
      taxOption: 'igst_billed',
      date: '2026-12-31',
    });

    assert.equal(entry.TranDtls.SupTyp, 'SEZWP');
  });

  it("reports the client's tax under reverse charge", () => {
    const {TranDtls, ValDtls} = buildEntry(DOMESTIC, {
      taxOption: 'reverse_charge',
    });

    assertFields(
      {...TranDtls, ...ValDtls},
      {RegRev: 'Y', CgstVal: 225, SgstVal: 225},
    );
  });

  it('describes a client abroad, and their currency', () => {
    const {BuyerDtls, ExpDtls, ValDtls} = buildEntry(OVERSEAS);

    assertFields(
      {...BuyerDtls, ...ExpDtls, ...ValDtls},
      {
        Gstin: 'URP',
        Pos: '96',
        Stcd: '96',
        Pin: 999999,
        CntCode: 'US',
        ForCur: 'USD',
        TotInvValFc: 2500,
      },
    );
  });

  it('puts the discount on the lines', () => {
    const {ItemList, ValDtls} = buildEntry(DOMESTIC, {
      discount: '10.00',
      lines: _.times(3, () => ({unitPrice: '100.00'})),
    });

    assertFields(ItemList[0], {TotAmt: 100, Discount: 3.34, AssAmt: 96.66});
    assert.equal(ValDtls.Discount, 0);
  });

  it('shares out the printed tax', () => {
    const line = {unitPrice: '62.51'};
    const {ItemList} = buildEntry(DOMESTIC, {lines: [line, line]});

    assert.deepEqual(_.map(ItemList, 'CgstAmt'), [5.63, 5.62]);
  });

  it('gives goods their unit', () => {
    const {ItemList} = buildEntry(DOMESTIC, {
      lines: [{hsnSac: '49011010', unit: 'kg', qty: '2.5'}],
    });

    assertFields(ItemList[0], {IsServc: 'N', Unit: 'KGS', Qty: 2.5});
  });

  it('keeps ampersands and Indian scripts, and replaces what the portal refuses', () => {
    const {BuyerDtls} = buildEntry({
      ...DOMESTIC,
      name: 'श्री "A\\B" &\u0007Sons',
      billingAddress: '12 Palace Road,\r\nಮೈಸೂರು',
    });

    assertFields(BuyerDtls, {
      LglNm: "श्री 'A/B' & Sons",
      Addr1: '12 Palace Road, ಮೈಸೂರು',
    });
  });

  it('continues a long address on a second line', () => {
    const {BuyerDtls} = buildEntry({
      ...DOMESTIC,
      billingAddress: `${'a'.repeat(100)}Phase 2`,
    });

    assertFields(BuyerDtls, {Addr1: 'a'.repeat(100), Addr2: 'Phase 2'});
  });

  it("keeps the round-off within the portal's limit", () => {
    const {ValDtls} = buildEntry(OVERSEAS, {
      taxOption: 'igst_billed',
      lines: _.times(500, () => ({unitPrice: '0.25'})),
    });

    assertFields(ValDtls, {RndOffAmt: 99.99, OthChrg: 119.89});
  });

  it("adds up to the document's total and tax", () => {
    const lineArbitrary = fc.record({
      unitPrice: fc.integer({min: 1000, max: 9_999_999}).map(fromPaise),
      qty: fc.constantFrom('1', '2.5', '0.333'),
      gstRate: fc.constantFrom('0', '5', '18'),
    });
    const fieldsArbitrary = fc.record({
      lines: fc.array(lineArbitrary, {minLength: 1, maxLength: 6}),
      discount: fc.integer({min: 0, max: 300}).map(fromPaise),
      taxOption: fc.constantFrom(
        null,
        'igst_billed',
        'igst_borne',
        'reverse_charge',
      ),
    });

    fc.assert(
      fc.property(
        fc.constantFrom(DOMESTIC, SEZ, OVERSEAS),
        fieldsArbitrary,
        (buyer, fields) => {
          const document = buildDocument(buyer, fields);
          const {ItemList, ValDtls} = buildUploadEntry(document);
          const {Discount, OthChrg, RndOffAmt} = ValDtls;

          assert.deepEqual(
            [
              sumMoney([
                ..._.map(ItemList, 'TotItemVal'),
                -Discount,
                OthChrg,
                RndOffAmt,
              ]),
              sumMoneyBy(ItemList, 'IgstAmt'),
              sumMoneyBy(ItemList, 'CgstAmt'),
            ],
            [
              document.totalInr,
              sumMoneyBy(document.taxSummaryInr, 'igst'),
              sumMoneyBy(document.taxSummaryInr, 'cgst'),
            ],
          );
        },
      ),
      {seed: 21},
    );
  });
});
