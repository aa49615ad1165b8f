import _ from 'lodash';
import {allocateDiscount} from '../documents/discount.js';
import {calculateLineAmount, calculateTotals} from '../documents/totals.js';
import {
  addMoney,
  formatMoney,
  isGreater,
  isZero,
  minMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {assertLinesFit, completeCreditLines} from './creditLines.js';
import {listLineRemainders, listRemainingLines} from './remainingLines.js';

const TAX_HEADS = ['cgst', 'sgst', 'igst'];
const TAX_FIELDS = ['tax', ...TAX_HEADS];

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map(field => [field, getValue(field)]));

const subtractRows = (row, creditedRows, fields) =>
  mapFields(fields, field =>
    subtractMoney(row[field], sumMoneyBy(creditedRows, field)),
  );

/** Returns the `subtotal` and `total` that the uncancelled `notes` leave of `invoice`. */
export const calculateRemainder = (invoice, notes) =>
  subtractRows(invoice, notes, ['subtotal', 'total']);

/** Returns the tax summary, with the sum of each rate's line taxes as `tax`. */
function listRateRows({taxSummary, lines}) {
  const linesByRate = _.groupBy(lines, 'gstRate');
  return taxSummary.map(row => ({
    ...row,
    tax: sumMoneyBy(linesByRate[row.gstRate], 'tax'),
  }));
}

function calculateRemainderByRate(invoice, notes) {
  const creditedRows = _.groupBy(notes.flatMap(listRateRows), 'gstRate');
  return _.mapValues(_.keyBy(listRateRows(invoice), 'gstRate'), row =>
    subtractRows(row, creditedRows[row.gstRate] ?? [], [
      'taxable',
      ...TAX_FIELDS,
    ]),
  );
}

/** Caps a rate's tax at `remainder`. The note that exhausts a rate takes its tax to the paisa. */
function fitRateRow(row, remainder, {number, currency}) {
  const {gstRate, taxable} = row;
  if (!remainder) {
    throw new Refusal('credit_rate_not_invoiced', {number, gstRate});
  }
  if (isGreater(taxable, remainder.taxable)) {
    throw new Refusal('credit_exceeds_rate', {
      gstRate,
      taxable: formatMoney(remainder.taxable, currency),
      total: formatMoney(addMoney(remainder.taxable, remainder.tax), currency),
    });
  }
  const isLast = taxable === remainder.taxable;
  return {
    ...row,
    ...mapFields(TAX_FIELDS, field =>
      isLast ? remainder[field] : minMoney(row[field], remainder[field]),
    ),
  };
}

/** Spreads a rate's tax over its lines again if fitting changed it. */
function fitLineTaxes(lines, rateRows) {
  const linesByRate = _.groupBy(lines, 'gstRate');
  const taxesByLine = new Map(
    rateRows.flatMap(({gstRate, tax}) => {
      const rateLines = linesByRate[gstRate];
      return sumMoneyBy(rateLines, 'tax') === tax
        ? []
        : _.zip(rateLines, allocateDiscount(_.map(rateLines, 'taxable'), tax));
    }),
  );
  return lines.map(line => ({...line, tax: taxesByLine.get(line) ?? line.tax}));
}

/** Corrects rounding, so that the notes never pass the invoice and finally equal it. */
function fitTotals(totals, invoice, notes) {
  const remainder = calculateRemainder(invoice, notes);
  if (isZero(remainder.subtotal)) {
    throw new Refusal('invoice_fully_credited', {number: invoice.number});
  }
  const remainderByRate = calculateRemainderByRate(invoice, notes);
  const rateRows = listRateRows(totals).map(row =>
    fitRateRow(row, remainderByRate[row.gstRate], invoice),
  );
  const {subtotal} = totals;
  if (isGreater(subtotal, remainder.subtotal)) {
    throw new Refusal('credit_exceeds_invoice', {
      taxable: formatMoney(remainder.subtotal, invoice.currency),
    });
  }

  const taxes = mapFields(TAX_HEADS, head => sumMoneyBy(rateRows, head));
  const total =
    subtotal === remainder.subtotal
      ? remainder.total
      : minMoney(totals.total, remainder.total);
  return {
    lines: fitLineTaxes(totals.lines, rateRows),
    taxSummary: rateRows.map(row => _.omit(row, 'tax')),
    discount: subtractMoney(
      sumMoney(totals.lines.map(calculateLineAmount)),
      subtotal,
    ),
    subtotal,
    ...taxes,
    roundOff: subtractMoney(
      total,
      sumMoney([subtotal, ...Object.values(taxes)]),
    ),
    total,
  };
}

/** Calculates the totals of `lines` that already have their `taxable`. */
function calculateNetTotals(lines, invoice) {
  const totals = calculateTotals({
    lines: lines.map(({gstRate, taxable}) => ({
      gstRate,
      qty: '1',
      unitPrice: taxable,
    })),
    discount: ZERO,
    ..._.pick(invoice, ['currency', 'taxTreatment', 'taxOption']),
  });
  return {
    ...totals,
    lines: _.zipWith(lines, totals.lines, (line, {tax}) => ({...line, tax})),
  };
}

/**
 * Calculates every amount of a new note against `invoice`, given its uncancelled
 * `notes`. `fields` is `{whole: true}` for all that remains, or `{lines, discount}`.
 */
export function calculateCreditTotals(invoice, notes, fields) {
  const calculateFittedTotals = lines =>
    fitTotals(calculateNetTotals(lines, invoice), invoice, notes);

  if (fields.whole) {
    return calculateFittedTotals(listRemainingLines(invoice, notes));
  }
  const remainders = listLineRemainders(invoice, notes);
  const totals = calculateFittedTotals(completeCreditLines(fields, remainders));
  assertLinesFit(totals.lines, remainders, invoice.currency);
  return totals;
}
