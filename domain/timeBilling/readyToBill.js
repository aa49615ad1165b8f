import _ from 'lodash';
import {getMonthRange} from '../calendar.js';
import {addMoney, sumMoney, sumMoneyBy} from '../money.js';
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

/** `value` is before tax, to the paisa of a draft with the default grouping. Hours without a rate count as zero. */
export function summariseReady(project, ready) {
  const timeValue = addMoney(
    calculateWorkValue(project, ready.work),
    sumCharges(_.filter(ready.excess, 'unitPrice')),
  );
  return {
    minutes: sumReadyMinutes(ready),
    expenseCount: ready.expenses.length,
    value: sumMoney([timeValue, sumMoneyBy(ready.expenses, 'amount')]),
  };
}
