import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {sumMoneyBy} from '@kaambahi/domain/money';
import fc from 'fast-check';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  BUYERS,
  DATE,
  getSummary,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

const GOODS = {hsnSac: '4802', unit: 'kg'};

const saleArbitrary = fc.record({
  buyer: fc.constantFrom(...Object.values(BUYERS)),
  lines: fc.array(
    fc.record({
      hsnSac: fc.constantFrom('998311', '998314', '4802', '9401'),
      unit: fc.constantFrom('kg', 'nos', null),
      unitPrice: fc
        .integer({min: 1000, max: 3_000_000})
        .map(paise => paise / 100),
      gstRate: fc.constantFrom(0, 0.25, 5, 18),
    }),
    {minLength: 1, maxLength: 6},
  ),
  noteCount: fc.nat(2),
});

/** The first note credits part of a line, and the second credits all that remains. */
async function recordSale(api, {buyer, lines, noteCount}) {
  const invoice = await issueInvoiceTo(api, buyer, lines, {discount: '1.01'});
  if (noteCount > 0) {
    await issueCreditNote(api, invoice, lines[0]);
  }
  if (noteCount > 1) {
    await api.post(`/invoices/${invoice.id}/credit-notes`, {
      date: DATE,
      reason: 'Withdrawn',
      whole: true,
    });
  }
}

describeApi('GSTR-1 HSN summary', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('reports a service without unit or quantity, split by registration', async () => {
    await issueInvoiceTo(admin, BUYERS.registered, [{unit: 'nos'}]);
    await issueInvoiceTo(admin, BUYERS.unregisteredInterState);

    const service = {
      num: 1,
      hsn_sc: '998311',
      uqc: 'NA',
      qty: 0,
      rt: 18,
      txval: 2000,
      csamt: 0,
    };
    assert.deepEqual((await getUpload(admin)).hsn, {
      hsn_b2b: [{...service, iamt: 0, camt: 180, samt: 180}],
      hsn_b2c: [{...service, iamt: 360, camt: 0, samt: 0}],
    });
  });

  it('sums goods by rate and unit code, to two decimals', async () => {
    await issueInvoiceTo(admin, BUYERS.registered, [
      {...GOODS, qty: 1.005},
      {...GOODS, unit: 'Kgs.'},
      {...GOODS, unit: 'ream'},
      {...GOODS, gstRate: 0},
    ]);

    const {hsn} = await getUpload(admin);

    assert.deepEqual(
      hsn.hsn_b2b.map(({rt, uqc, qty}) => [rt, uqc, qty]),
      [
        [0, 'KGS', 2],
        [18, 'KGS', 3.01],
        [18, 'OTH', 2],
      ],
    );
  });

  it('subtracts a credit note', async () => {
    const invoice = await issueInvoiceTo(admin, BUYERS.registered, [
      {...GOODS, qty: 5},
    ]);
    await issueCreditNote(admin, invoice, GOODS);

    const {hsn} = await getUpload(admin);

    assertFields(hsn.hsn_b2b[0], {qty: 4, txval: 4000, camt: 360});
  });

  it('shares the printed tax between codes instead of rounding each half up', async () => {
    const line = {qty: 1, unitPrice: 62.51};
    const invoice = await issueInvoiceTo(admin, BUYERS.registered, [
      line,
      {...line, hsnSac: '998314'},
    ]);

    const {hsn} = await getUpload(admin);

    assert.equal(invoice.cgst, '11.25');
    assert.deepEqual(_.map(hsn.hsn_b2b, 'camt'), [5.63, 5.62]);
  });

  it('agrees with the sections and the tax report on random books', async () => {
    for (const sale of fc.sample(saleArbitrary, {seed: 1, numRuns: 60})) {
      await recordSale(admin, sale);
    }

    const {totals} = await admin.get(`/reports/tax?from=${DATE}&to=${DATE}`);
    const hsnRows = Object.values((await getUpload(admin)).hsn).flat();

    assert.deepEqual((await getSummary(admin)).totals, totals);
    assertFields(totals, {
      taxable: sumMoneyBy(hsnRows, 'txval'),
      igst: sumMoneyBy(hsnRows, 'iamt'),
      cgst: sumMoneyBy(hsnRows, 'camt'),
      sgst: sumMoneyBy(hsnRows, 'samt'),
    });
  });
});
