import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {isGreater, isPositive, roundMoney} from '../money.js';
import {createSourceFinder, getReturnedQty, toMatchKey} from './sources.js';

const LINE_FIELDS = [
  'itemId',
  'description',
  'hsnSac',
  'unit',
  'qty',
  'minutes',
  'unitPrice',
  'gstRate',
  'zeroRateKind',
  'taxable',
];

// From the closest match to the loosest, which leaves no credit undeducted.
const DEDUCTION_FIELDS = [
  ['gstRate', 'hsnSac', 'description', 'unitPrice'],
  ['gstRate', 'hsnSac', 'description'],
  ['gstRate', 'hsnSac'],
  ['gstRate'],
  [],
];

// Each earlier note rounded its share of a discount.
const DISCOUNT_TOLERANCE = '0.05';

export const pickLineFields = line => _.pick(line, LINE_FIELDS);

export const sumField = (lines, field) =>
  lines.reduce((sum, line) => sum.plus(line[field]), Big(0));

/** Takes each credit's `value` off the `lines` that agree in `fields`, and returns what is left of both. */
function deductMatchingCredits({lines, credits}, fields) {
  const creditsByKey = _.mapValues(
    _.groupBy(credits, credit => toMatchKey(credit, fields)),
    group => ({...group[0], value: sumField(group, 'value')}),
  );
  const reducedLines = lines.map(line => {
    const credit = creditsByKey[toMatchKey(line, fields)];
    if (!credit) {
      return line;
    }
    const deduction = credit.value.lt(line.value) ? credit.value : line.value;
    credit.value = credit.value.minus(deduction);
    return {...line, value: line.value.minus(deduction)};
  });
  return {lines: reducedLines, credits: Object.values(creditsByKey)};
}

/** Returns what `credits` leave of each line's `field`, as a Big. */
function listRemainders(invoiceLines, credits, field) {
  const addValue = line => ({...line, value: Big(line[field])});
  const {lines} = DEDUCTION_FIELDS.reduce(deductMatchingCredits, {
    lines: invoiceLines.map(addValue),
    credits: credits.map(addValue),
  });
  return _.map(lines, 'value');
}

/** States a partly credited line as `qty` units if one price fits, and otherwise as one sum. Prices are before discount. */
function restateLine(line, {qty, taxable}) {
  const invoicedAmount = calculateLineAmount(line);
  const amount = Big(invoicedAmount).times(taxable).div(line.taxable).round(2);
  const tolerance = invoicedAmount === line.taxable ? 0 : DISCOUNT_TOLERANCE;

  function isFittingPrice(unitPrice) {
    const unitsAmount = calculateLineAmount({qty, unitPrice});
    return (
      !isGreater(taxable, unitsAmount) &&
      amount.minus(unitsAmount).abs().lte(tolerance)
    );
  }

  const unitPrice =
    isPositive(qty) &&
    [line.unitPrice, roundMoney(amount.div(qty))].find(isFittingPrice);
  return {
    ..._.omit(line, 'minutes'),
    ...(unitPrice
      ? {qty, unitPrice}
      : {qty: '1', unit: null, unitPrice: roundMoney(amount)}),
    taxable,
  };
}

/**
 * Returns `{invoiceLine, qty, taxable, line}` for each of the invoice's lines, less its
 * uncancelled `notes`. `line` states what remains, and is null once it is wholly credited.
 */
export function listLineRemainders(invoice, notes) {
  const invoiceLines = invoice.lines.map(pickLineFields);
  const findSources = createSourceFinder(invoiceLines);
  const credits = _.flatMap(notes, 'lines').map(line => ({
    ...line,
    qty: getReturnedQty(line, findSources(line)),
  }));
  const quantities = listRemainders(invoiceLines, credits, 'qty');
  const taxables = listRemainders(invoiceLines, credits, 'taxable');

  return invoiceLines.map((invoiceLine, index) => {
    const remainder = {
      invoiceLine,
      qty: quantities[index].toFixed(),
      taxable: roundMoney(taxables[index]),
    };
    if (remainder.taxable === invoiceLine.taxable) {
      return {...remainder, line: invoiceLine};
    }
    const line = isPositive(remainder.taxable)
      ? restateLine(invoiceLine, remainder)
      : null;
    return {...remainder, line};
  });
}

/** Returns the lines of a note that credits all that remains. */
export const listRemainingLines = (invoice, notes) =>
  _.filter(listLineRemainders(invoice, notes), 'line').map(({line, qty}) => ({
    ...line,
    returnedQty: qty,
  }));
