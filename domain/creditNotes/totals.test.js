import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {calculateRupeeAmounts} from '../documents/rupeeAmounts.js';
import {calculateLineAmount, calculateTotals} from '../documents/totals.js';
import {
  calculatePercentage,
  isGreater,
  isPositive,
  roundMoney,
  sumMoney,
  sumMoneyBy,
} from '../money.js';
import {toHourQuantity} from '../timeBilling/timeLines.js';
import {buildCreditFormValues, previewCreditNote} from './form.js';
import {getDeclarationDeadline} from './issue.js';
import {listRemainingLines} from './remainingLines.js';
import {calculateCreditTotals, calculateRemainder} from './totals.js';

function buildInvoice({
  lines,
  discountPercent = 0,
  taxTreatment = 'intra_state',
}) {
  const discount = calculatePercentage(
    sumMoney(lines.map(calculateLineAmount)),
    discountPercent,
  );
  return {
    ...calculateTotals({lines, discount, taxTreatment}),
    discount,
    taxTreatment,
  };
}

const lineArbitrary = fc
  .record(
    {
      description: fc.constantFrom('Design', 'Hosting'),
      hsnSac: fc.constantFrom('998314', '4901'),
      qty: fc.constantFrom('1', '3', '2.125'),
      minutes: fc.integer({min: 1, max: 600}),
      unitPrice: fc
        .integer({min: 100, max: 10 ** 7})
        .map(paise => roundMoney(paise / 100)),
      gstRate: fc.constantFrom('0', '0.25', '5', '18'),
    },
    {requiredKeys: ['description', 'hsnSac', 'qty', 'unitPrice', 'gstRate']},
  )
  .map(line =>
    line.minutes ? {...line, qty: toHourQuantity(line.minutes)} : line,
  );

const invoiceArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, {minLength: 1, maxLength: 5}),
    discountPercent: fc.integer({min: 0, max: 40}),
    taxTreatment: fc.constantFrom('none', 'intra_state', 'inter_state'),
  })
  .map(buildInvoice);

// Each step credits `percent` of what remains of one line.
const stepsArbitrary = fc.array(
  fc.record({
    lineIndex: fc.nat(),
    percent: fc.constantFrom(1, 33, 50, 99.99, 100),
  }),
  {maxLength: 8},
);

/** Returns a note for each step, and a last one for whatever remains. */
function creditInSteps(invoice, steps) {
  const notes = [];
  const hasRemainder = () =>
    isPositive(calculateRemainder(invoice, notes).subtotal);
  for (const {lineIndex, percent} of steps) {
    if (hasRemainder()) {
      const remainingLines = listRemainingLines(invoice, notes);
      const {gstRate, hsnSac, description, taxable} =
        remainingLines[lineIndex % remainingLines.length];
      const unitPrice = calculatePercentage(taxable, percent);
      const lines = [{gstRate, hsnSac, description, qty: '1', unitPrice}];
      notes.push(calculateCreditTotals(invoice, notes, {lines}));
    }
  }
  return hasRemainder()
    ? [...notes, calculateCreditTotals(invoice, notes, {whole: true})]
    : notes;
}

const sumFields = (rows, fields) =>
  fields.map(field => sumMoneyBy(rows, field));

const sumDocuments = documents => ({
  totals: sumFields(documents, ['subtotal', 'total']),
  lines: sumFields(_.flatMap(documents, 'lines'), ['taxable', 'tax']),
  ..._.mapValues(
    _.groupBy(_.flatMap(documents, 'taxSummary'), 'gstRate'),
    rows => sumFields(rows, ['taxable', 'cgst', 'sgst', 'igst']),
  ),
});

const assertForAllInvoices = check =>
  fc.assert(fc.property(invoiceArbitrary, stepsArbitrary, check), {
    seed: 20270108,
    numRuns: 300,
  });

describe('credit notes on generated invoices', () => {
  it('equal the invoice when whole', () =>
    assertForAllInvoices(invoice =>
      assert.deepEqual(calculateCreditTotals(invoice, [], {whole: true}), {
        ..._.omit(invoice, 'taxTreatment'),
        lines: invoice.lines.map(line => ({...line, returnedQty: line.qty})),
      }),
    ));

  it('add up to the invoice, at each rate and in total', () =>
    assertForAllInvoices((invoice, steps) =>
      assert.deepEqual(
        sumDocuments(creditInSteps(invoice, steps)),
        sumDocuments([invoice]),
      ),
    ));

  it('have no negative amount, so no partial sum passes the invoice', () =>
    assertForAllInvoices((invoice, steps) => {
      const amounts = creditInSteps(invoice, steps).flatMap(note => [
        note.discount,
        ...Object.values(sumDocuments([note])).flat(),
      ]);

      assert.deepEqual(
        amounts.filter(amount => isGreater(0, amount)),
        [],
      );
    }));

  it('take exactly what remains when every line of the form is ticked', () =>
    assertForAllInvoices((invoice, steps) => {
      const notes = _.initial(creditInSteps(invoice, steps));
      const addRupeeAmounts = totals => ({
        ...totals,
        ...calculateRupeeAmounts({...invoice, ...totals}),
      });
      const lines = buildCreditFormValues(invoice, notes).lines.map(line => ({
        ...line,
        isSelected: true,
      }));

      const {totals} = previewCreditNote(
        addRupeeAmounts(invoice),
        notes.map(addRupeeAmounts),
        {scope: 'part', lines},
      );

      assert.deepEqual(
        sumDocuments([...notes, totals]),
        sumDocuments([invoice]),
      );
    }));
});

describe('listRemainingLines', () => {
  const line = {
    description: 'Chair',
    qty: '3',
    unit: 'nos',
    unitPrice: '100.00',
    gstRate: '18',
  };

  for (const [taxable, expected] of [
    ['100.00', ['2', 'nos', '100.00']],
    ['30.00', ['3', 'nos', '90.00']],
    ['25.00', ['1', null, '275.00']],
  ]) {
    it(`states 3 × 100 less ${taxable} as ${expected[0]} × ${expected[2]}`, () => {
      const [remaining] = listRemainingLines(buildInvoice({lines: [line]}), [
        {lines: [{...line, qty: '1', unitPrice: taxable, taxable}]},
      ]);

      assert.deepEqual(_.at(remaining, ['qty', 'unit', 'unitPrice']), expected);
    });
  }
});

for (const [invoiceDate, expected] of [
  ['2026-03-31', '2026-11-30'],
  ['2026-04-01', '2027-11-30'],
]) {
  it(`sets the deadline for an invoice of ${invoiceDate} to ${expected}`, () =>
    assert.equal(getDeclarationDeadline(invoiceDate), expected));
}
