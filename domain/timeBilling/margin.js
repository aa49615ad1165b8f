import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {addMoney, isPositive, subtractMoney, sumMoney} from '../money.js';
import {sumMinutes} from '../time/entries.js';

function subtractCost(revenue, cost) {
  const amount = subtractMoney(revenue, cost);
  const percent = isPositive(revenue)
    ? Number(Big(amount).times(100).div(revenue).toFixed(0))
    : null;
  return {amount, percent};
}

/**
 * `work` is every logged hour, as `{minutes, hourlyCost}` by member.
 * `uninvoiced` is the value of the billable hours that no issued invoice holds.
 */
export function calculateMargin({revenue, uninvoiced, work}) {
  const [costedWork, uncostedWork] = _.partition(work, 'hourlyCost');
  const cost = sumMoney(
    costedWork.map(({minutes, hourlyCost}) =>
      calculateLineAmount({minutes, unitPrice: hourlyCost}),
    ),
  );
  return {
    revenue,
    uninvoiced,
    cost,
    uncostedMinutes: sumMinutes(uncostedWork),
    current: subtractCost(revenue, cost),
    expected: subtractCost(addMoney(revenue, uninvoiced), cost),
  };
}
