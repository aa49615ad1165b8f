import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {
  isGreater,
  isPositive,
  minMoney,
  subtractMoney,
  sumMoneyBy,
} from '../money.js';

const LINE_FIELDS = [
  'itemId',
  'description',
  'hsnSac',
  'unit',
  'qty',
  'minutes',
  'unitPrice',
  'gstRate',
  'taxable',
];

// From the closest match to the loosest.
const MATCH_FIELDS = [
  ['gstRate', 'hsnSac', 'description'],
  ['gstRate', 'hsnSac'],
  ['gstRate'],
  [],
];

export const pickLineFields = line => _.pick(line, LINE_FIELDS);

/** Takes `credits` off the `lines` that agree in `fields`, and returns what is left of both. */
function deductMatchingCredits({lines, credits}, fields) {
  const getKey = line => JSON.stringify(_.at(line, fields));
  const creditsByKey = _.mapValues(_.groupBy(credits, getKey), group => ({
    ...group[0],
    taxable: sumMoneyBy(group, 'taxable'),
  }));
  const reducedLines = lines.map(line => {
    const credit = creditsByKey[getKey(line)];
    if (!credit) {
      return line;
    }
    const amount = minMoney(credit.taxable, line.taxable);
    credit.taxable = subtractMoney(credit.taxable, amount);
    return {...line, taxable: subtractMoney(line.taxable, amount)};
  });
  return {lines: reducedLines, credits: Object.values(creditsByKey)};
}

/** States a partly credited line as fewer units if whole ones came back, and otherwise as one sum. */
function restateLine(line, taxable) {
  const creditedQty = Big(line.qty)
    .times(subtractMoney(line.taxable, taxable))
    .div(line.taxable)
    .round(2);
  const qty = Big(line.qty).minus(creditedQty).toFixed();
  const unitLine = {..._.omit(line, 'minutes'), qty, taxable};
  const amount = calculateLineAmount(unitLine);
  const isDiscounted = calculateLineAmount(line) !== line.taxable;
  const isReturn =
    creditedQty.gt(0) &&
    creditedQty.mod(1).eq(0) &&
    (isDiscounted ? !isGreater(taxable, amount) : taxable === amount);
  return isReturn
    ? unitLine
    : {
        ...unitLine,
        qty: '1',
        unit: line.qty === '1' ? line.unit : null,
        unitPrice: taxable,
      };
}

/** Returns the invoice's lines less its uncancelled `notes`. `taxable` is what remains of each. */
export function listRemainingLines(invoice, notes) {
  const invoiceLines = invoice.lines.map(pickLineFields);
  const {lines} = MATCH_FIELDS.reduce(deductMatchingCredits, {
    lines: invoiceLines,
    credits: _.flatMap(notes, 'lines'),
  });
  return lines.flatMap(({taxable}, index) => {
    const line = invoiceLines[index];
    if (taxable === line.taxable) {
      return [line];
    }
    return isPositive(taxable) ? [restateLine(line, taxable)] : [];
  });
}
