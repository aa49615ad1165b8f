import Big from 'big.js';
import _ from 'lodash';
import {calculateWorkCost} from '../members/costs.js';
import {
  addMoney,
  isPositive,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {sumMinutes} from '../time/entries.js';

function subtractCost(revenue, cost) {
  const amount = subtractMoney(revenue, cost);
  const percent = isPositive(revenue)
    ? Number(Big(amount).times(100).div(revenue).toFixed(0))
    : null;
  return {amount, percent};
}

/**
 * `work` is every logged hour, with its `hourlyCost`. Erased members' work has none,
 * and `erasedCosts` holds what it cost, as `{minutes, cost}`. `expenses` are the approved ones.
 * `uninvoiced` is the value of the billable hours and expenses that no issued invoice holds.
 */
export function calculateMargin({
  revenue,
  uninvoiced = ZERO,
  work,
  erasedCosts,
  expenses,
}) {
  const timeCost = addMoney(
    calculateWorkCost(work),
    sumMoneyBy(erasedCosts, 'cost'),
  );
  const expenseCost = sumMoneyBy(expenses, 'amount');
  const cost = addMoney(timeCost, expenseCost);
  return {
    revenue,
    uninvoiced,
    cost,
    timeCost,
    expenseCost,
    uncostedMinutes: Math.max(
      0,
      sumMinutes(_.reject(work, 'hourlyCost')) - sumMinutes(erasedCosts),
    ),
    current: subtractCost(revenue, cost),
    expected: subtractCost(addMoney(revenue, uninvoiced), cost),
  };
}

/** Adds up the results of `calculateMargin`, without what is yet to invoice. */
export function sumMargins(margins) {
  const revenue = sumMoneyBy(margins, 'revenue');
  const cost = sumMoneyBy(margins, 'cost');
  return {
    revenue,
    cost,
    timeCost: sumMoneyBy(margins, 'timeCost'),
    expenseCost: sumMoneyBy(margins, 'expenseCost'),
    uncostedMinutes: _.sumBy(margins, 'uncostedMinutes'),
    current: subtractCost(revenue, cost),
  };
}
