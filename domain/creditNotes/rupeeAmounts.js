import _ from 'lodash';
import {calculateRupeeAmounts} from '../documents/rupeeAmounts.js';
import {minMoney, subtractMoney, sumMoneyBy} from '../money.js';

const RATE_FIELDS = ['taxable', 'cgst', 'sgst', 'igst'];

const getRemainder = ([invoiced, ...credited], field) =>
  subtractMoney(invoiced[field], sumMoneyBy(credited, field));

/** Caps `amounts` at what is left of `records`: the invoice's, then its notes'. The last note takes exactly that. */
const fitAmounts = (amounts, records, isLast) =>
  _.mapValues(amounts, (amount, field) => {
    const remainder = getRemainder(records, field);
    return isLast ? remainder : minMoney(amount, remainder);
  });

function fitRateRow(row, note, documents) {
  const {gstRate} = row;
  const listRows = field => _.filter(_.flatMap(documents, field), {gstRate});
  const isLast =
    _.find(note.taxSummary, {gstRate}).taxable ===
    getRemainder(listRows('taxSummary'), 'taxable');
  return {
    gstRate,
    ...fitAmounts(_.pick(row, RATE_FIELDS), listRows('taxSummaryInr'), isLast),
  };
}

/**
 * As `calculateRupeeAmounts`, for a new note with `totals` against `invoice`. It corrects
 * rounding, so that a wholly credited invoice leaves nothing in the rupee books.
 */
export function calculateCreditRupeeAmounts(invoice, notes, totals) {
  const note = {...invoice, ...totals};
  const documents = [invoice, ...notes];
  const {taxSummaryInr: rows, ...amounts} = calculateRupeeAmounts(note);
  const taxSummaryInr = rows.map(row => fitRateRow(row, note, documents));
  const isLast = note.subtotal === getRemainder(documents, 'subtotal');
  return {
    ...fitAmounts(amounts, documents, isLast),
    ...(rows.length > 0 && {subtotalInr: sumMoneyBy(taxSummaryInr, 'taxable')}),
    taxSummaryInr,
  };
}
