import Big from 'big.js';
import _ from 'lodash';
import {allocateDiscount} from '../documents/discount.js';
import {
  calculatePercentage,
  maxMoney,
  minMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {listBilledShares} from './stageLines.js';

// A "share" is the `{taxable, qty}` that one stage takes of one line of a quote.

const QUANTITY_SCALE = 3;

export const isStaged = quote => !_.isEmpty(quote.stages);

export const sumStagePercents = stages =>
  stages.reduce((sum, {percent}) => sum.plus(percent), Big(0)).toFixed();

function subtractShares(line, shares) {
  const qty = shares.reduce(
    (rest, share) => rest.minus(share.qty),
    Big(line.qty),
  );
  return {
    taxable: subtractMoney(line.taxable, sumMoneyBy(shares, 'taxable')),
    qty: qty.gt(0) ? qty.toFixed() : '0',
  };
}

/** Returns what is left of each line. What an edit has billed beyond one line comes off the others. */
function listRemainders(lines, billedShares) {
  const remainders = lines.map((line, index) =>
    subtractShares(line, _.map(billedShares, index)),
  );
  const amounts = remainders.map(({taxable}) => maxMoney(taxable, ZERO));
  const total = maxMoney(sumMoneyBy(remainders, 'taxable'), ZERO);
  const deductions = allocateDiscount(
    amounts,
    subtractMoney(sumMoney(amounts), total),
  );
  return remainders.map(({qty}, index) => ({
    taxable: subtractMoney(amounts[index], deductions[index]),
    qty,
  }));
}

// Capped, because several shares that round up can exceed a tiny line.
function calculatePercentShare(line, percent, remainder) {
  const qty = Big(line.qty).times(percent).div(100).round(QUANTITY_SCALE);
  return {
    taxable: minMoney(
      calculatePercentage(line.taxable, percent),
      remainder.taxable,
    ),
    qty: qty.gt(remainder.qty) ? remainder.qty : qty.toFixed(),
  };
}

/** Returns a share of each line. `billedShares` has those of every stage billed so far, and the last stage takes the remainder. */
export function calculateStageShares(
  {lines, stages},
  stageIndex,
  billedShares,
) {
  const isLast = billedShares.length === stages.length - 1;
  const {percent} = stages[stageIndex];
  return listRemainders(lines, billedShares).map((remainder, index) =>
    isLast
      ? remainder
      : calculatePercentShare(lines[index], percent, remainder),
  );
}

/**
 * Returns the quote's stages, each with its `amount` before tax and its `invoice` or null.
 * The amounts assume that the unbilled stages are billed in order.
 */
export function listStages(quote, stageInvoices = []) {
  const billedShares = stageInvoices.map(invoice =>
    listBilledShares(quote, invoice),
  );
  return quote.stages.map((stage, stageIndex) => {
    const invoice = _.find(stageInvoices, {stageIndex});
    const shares = invoice
      ? billedShares[stageInvoices.indexOf(invoice)]
      : calculateStageShares(quote, stageIndex, billedShares);
    if (!invoice) {
      billedShares.push(shares);
    }
    return {
      ...stage,
      stageIndex,
      amount: sumMoneyBy(shares, 'taxable'),
      invoice: invoice ? _.pick(invoice, ['id', 'number']) : null,
    };
  });
}
