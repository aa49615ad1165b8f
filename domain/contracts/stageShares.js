import Big from 'big.js';
import _ from 'lodash';
import {
  calculatePercentage,
  minMoney,
  subtractMoney,
  sumMoneyBy,
} from '../money.js';

// A "share" is the `{taxable, qty}` that one stage takes of one line of a quote.
// A stage's invoice keeps its shares, so that no edit of that invoice changes another stage.

const QUANTITY_SCALE = 3;

export const isStaged = quote => !_.isEmpty(quote.stages);

export const sumStagePercents = stages =>
  stages.reduce((sum, {percent}) => sum.plus(percent), Big(0)).toFixed();

const subtractShares = (line, shares) => ({
  taxable: subtractMoney(line.taxable, sumMoneyBy(shares, 'taxable')),
  qty: shares.reduce((rest, {qty}) => rest.minus(qty), Big(line.qty)).toFixed(),
});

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
  return lines.map((line, lineIndex) => {
    const remainder = subtractShares(line, _.map(billedShares, lineIndex));
    return isLast
      ? remainder
      : calculatePercentShare(line, stages[stageIndex].percent, remainder);
  });
}

/**
 * Returns the quote's stages, each with its `amount` before tax and its `invoice` or null.
 * The amounts assume that the unbilled stages are billed in order.
 */
export function listStages(quote, stageInvoices = []) {
  const billedShares = _.map(stageInvoices, 'stage.shares');
  return quote.stages.map((stage, stageIndex) => {
    const invoice = _.find(stageInvoices, {stageIndex});
    const shares =
      invoice?.stage.shares ??
      calculateStageShares(quote, stageIndex, billedShares);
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
