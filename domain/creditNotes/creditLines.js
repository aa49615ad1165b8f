import Big from 'big.js';
import _ from 'lodash';
import {allocateDiscount} from '../documents/discount.js';
import {calculateLineAmount} from '../documents/totals.js';
import {
  isZero,
  roundMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {toPlainLine} from '../timeBilling/timeLines.js';
import {pickLineFields} from './remainingLines.js';

const getChargeKey = line =>
  JSON.stringify(_.at(line, ['description', 'unitPrice', 'gstRate']));

const sumLineAmounts = lines => sumMoney(lines.map(calculateLineAmount));

const pairWithShares = (lines, discount) =>
  _.zip(lines, allocateDiscount(lines.map(calculateLineAmount), discount));

function calculateProportionalDiscount(lines, sourceLines = []) {
  const sourceAmount = sumLineAmounts(sourceLines);
  const sourceDiscount = subtractMoney(
    sourceAmount,
    sumMoneyBy(sourceLines, 'taxable'),
  );
  return isZero(sourceDiscount)
    ? ZERO
    : roundMoney(
        Big(sourceDiscount).times(sumLineAmounts(lines)).div(sourceAmount),
      );
}

/** A line that repeats an invoice line's description and price is a return, so it takes that line's discount. */
function pairWithInvoiceDiscounts(lines, remainingLines) {
  const sourcesByKey = _.groupBy(remainingLines.map(toPlainLine), getChargeKey);
  return Object.entries(_.groupBy(lines, getChargeKey)).flatMap(
    ([key, group]) =>
      pairWithShares(
        group,
        calculateProportionalDiscount(group, sourcesByKey[key]),
      ),
  );
}

/** Adds `taxable` to each requested line, and the invoice's HSN or SAC code, which GSTR-1 needs. */
export function completeCreditLines({lines, discount}, remainingLines) {
  const discountsByLine = new Map(
    discount
      ? pairWithShares(lines, discount)
      : pairWithInvoiceDiscounts(lines, remainingLines),
  );
  const sourcesByRate = _.groupBy(remainingLines, 'gstRate');
  return lines.map(line => {
    const sources = sourcesByRate[line.gstRate];
    const source =
      _.find(sources, {description: line.description}) ?? _.first(sources);
    return {
      ...pickLineFields(line),
      hsnSac: line.hsnSac ?? source?.hsnSac ?? null,
      taxable: subtractMoney(
        calculateLineAmount(line),
        discountsByLine.get(line),
      ),
    };
  });
}
