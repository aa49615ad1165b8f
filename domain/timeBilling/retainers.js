import Big from 'big.js';
import _ from 'lodash';
import {getMonthRange} from '../calendar.js';
import {formatMonth} from '../dateFormats.js';
import {formatDuration, MINUTES_PER_HOUR} from '../time/durations.js';
import {sumMinutes} from '../time/entries.js';
import {buildTimeLine} from './charges.js';

// A "month" sums a retainer's billable time in the calendar month of `monthStart`:
// - `minutes`: the entries that are approved or billed.
// - `unbilledMinutes`: those of them that no draft or invoice holds.
// - `billedMinutes`: what drafts and invoices charge for, which can be part of an entry.
// - `pendingMinutes`: the entries that are not approved yet.

export const getIncludedMinutes = ({includedHours}) =>
  Big(includedHours).times(MINUTES_PER_HOUR).round().toNumber();

/** Returns a charge for each month that has unbilled excess, oldest first. `unitPrice` is null without a project rate. */
export const listExcessCharges = (project, months) =>
  _.sortBy(months, 'monthStart')
    .map(({monthStart, minutes, billedMinutes, unbilledMinutes}) => ({
      monthStart,
      unitPrice: project.hourlyRate,
      minutes: Math.min(
        minutes - getIncludedMinutes(project) - billedMinutes,
        unbilledMinutes,
      ),
    }))
    .filter(({minutes}) => minutes > 0);

/** Gives an excess `charge` the last of its month's `entries` as its `work`. The earliest of them may count in part. */
export function assignExcessWork(charge, entries) {
  const monthEntries = entries.filter(
    ({date}) => getMonthRange(date).from === charge.monthStart,
  );
  const work = [];
  let remainingMinutes = charge.minutes;
  for (const entry of _.sortBy(monthEntries, ['date', 'entryId']).reverse()) {
    const minutes = Math.min(entry.minutes, remainingMinutes);
    if (minutes > 0) {
      work.push({...entry, minutes});
      remainingMinutes -= minutes;
    }
  }
  return {...charge, work, minutes: sumMinutes(work)};
}

export const buildExcessLine = (project, charge) => ({
  ...buildTimeLine(project, charge),
  description: `Hours beyond the ${formatDuration(getIncludedMinutes(project))} included\n${project.name}, ${formatMonth(charge.monthStart)}`,
});

/** Compares the billable time in the month of `date`, approved or not, with what the fee includes. */
export function calculateRetainerUsage(project, months, date) {
  const month = _.find(months, {monthStart: getMonthRange(date).from});
  const usedMinutes = month ? month.minutes + month.pendingMinutes : 0;
  const includedMinutes = getIncludedMinutes(project);
  return {
    usedMinutes,
    includedMinutes,
    pendingMinutes: month?.pendingMinutes ?? 0,
    remainingMinutes: includedMinutes - usedMinutes,
  };
}
