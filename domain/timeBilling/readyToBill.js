import _ from 'lodash';
import {getMonthRange} from '../calendar.js';
import {isForeign} from '../currencies.js';
import {
  addMoney,
  formatMoney,
  formatRupees,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {billsExpenses, isHourly, isRetainer} from '../projects/billingTypes.js';
import {sumMinutes} from '../time/entries.js';
import {calculateWorkValue, hasRates, sumCharges} from './charges.js';
import {listExcessCharges} from './retainers.js';

// A project's "unbilled" records are `{work, months, expenses}`: its approved, billable work and
// expenses that no invoice holds, and its time by month. "Ready" is `{work, excess, expenses}`:
// the part of them that its billing type offers.

/** Returns the first day whose hours count in a period that starts at `from`, or undefined if every day does. */
export const getFirstBillableDate = (project, from) =>
  _.max([
    // The included hours are used up from the start of the month.
    from && isRetainer(project) ? getMonthRange(from).from : from,
    project.billableFrom,
  ]);

export const selectReady = (project, {work, months, expenses}) => ({
  work: isHourly(project) ? work : [],
  excess: isRetainer(project) ? listExcessCharges(project, months) : [],
  expenses: billsExpenses(project) ? expenses : [],
});

/** Returns what will be ready once the months' pending time and `pendingWork` are approved. */
export const selectExpected = (
  project,
  {work, pendingWork, months, expenses},
) =>
  selectReady(project, {
    work: [...work, ...pendingWork],
    months: months.map(month => ({
      ...month,
      minutes: month.minutes + month.pendingMinutes,
      unbilledMinutes: month.unbilledMinutes + month.pendingMinutes,
    })),
    expenses,
  });

/** False if any ready hour lacks a rate. */
export const isPriced = (project, {work, excess}) =>
  hasRates(project, work) && _.every(excess, 'unitPrice');

export const sumReadyMinutes = ({work, excess}) =>
  sumMinutes(work) + sumMinutes(excess);

/**
 * `value` is before tax and in the project's currency, as a draft with the default grouping has it. Hours
 * without a rate count as zero, and so do a foreign project's expenses, which are in rupees.
 */
export function summariseReady(project, ready) {
  const timeValue = addMoney(
    calculateWorkValue(project, ready.work),
    sumCharges(_.filter(ready.excess, 'unitPrice')),
  );
  return {
    minutes: sumReadyMinutes(ready),
    expenseCount: ready.expenses.length,
    value: isForeign(project)
      ? timeValue
      : addMoney(timeValue, sumMoneyBy(ready.expenses, 'amount')),
  };
}

/** Formats the sum of the `value` of `projects` in each currency, as `₹4,000.00 + $250.00`. */
export const formatReadyValue = projects =>
  _.map(_.groupBy(projects, 'currency'), (group, currency) =>
    formatMoney(sumMoneyBy(group, 'value'), currency),
  ).join(' + ') || formatRupees(ZERO);
