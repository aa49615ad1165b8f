import {isForeign} from '../currencies.js';
import {isUnderLut} from '../gst/supply.js';
import {
  calculatePercentage,
  convertToRupees,
  sumMoney,
  ZERO,
} from '../money.js';
import {sumTax} from './breakdown.js';
import {lacksExchangeRate} from './status.js';
import {calculateTotals, isTaxBilled, summariseTax} from './totals.js';

/** Sums by rate the tax that is due on the lines, whoever pays it. `valueLine` gives a line's taxable value. */
function summariseDueTax(document, valueLine) {
  const lines = document.lines.map(line => {
    const taxable = valueLine(line);
    const tax = isUnderLut(document)
      ? ZERO
      : calculatePercentage(taxable, line.gstRate);
    return {gstRate: line.gstRate, taxable, tax};
  });
  return summariseTax(lines, document.taxTreatment);
}

const calculateUnbilledTax = document =>
  isTaxBilled(document)
    ? ZERO
    : sumMoney(summariseDueTax(document, line => line.taxable).map(sumTax));

/**
 * Calculates what the company's books and returns take from a document that has its totals.
 * `taxSummaryInr` includes the `unbilledTax`, which itself is in the document's currency.
 * The rupee amounts are null while a foreign draft has no rate.
 */
export function calculateRupeeAmounts(document) {
  const unbilledTax = calculateUnbilledTax(document);
  if (lacksExchangeRate(document)) {
    return {
      unbilledTax,
      subtotalInr: null,
      totalInr: null,
      taxSummaryInr: null,
    };
  }
  const valueLine = line => convertToRupees(line.taxable, document);
  return {
    unbilledTax,
    subtotalInr: sumMoney(document.lines.map(valueLine)),
    totalInr: convertToRupees(document.total, document),
    taxSummaryInr:
      isTaxBilled(document) && !isForeign(document)
        ? document.taxSummary
        : summariseDueTax(document, valueLine),
  };
}

/** Calculates a draft's totals and its rupee amounts. */
export function calculateAmounts(charges) {
  const totals = calculateTotals(charges);
  return {...totals, ...calculateRupeeAmounts({...charges, ...totals})};
}
