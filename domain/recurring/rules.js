import {addDays} from '../calendar.js';
import {matchesRange} from '../listings/listing.js';
import {Refusal} from '../refusals/index.js';
import {deriveAnchorDay, findRunAfter, hasProposedStart} from './schedule.js';

export const RULE_STATUSES = ['active', 'paused', 'ended'];

export const MAX_DUE_RUN_COUNT = 60;

export function getRuleStatus({active, nextRunDate}) {
  if (nextRunDate === null) {
    return 'ended';
  }
  return active ? 'active' : 'paused';
}

export const applyEnd = rule => ({...rule, active: false, nextRunDate: null});

/** Sets the next run to the first on or after `date`, or ends the rule if its end date or count excludes that run. */
export function scheduleRunFrom(rule, date) {
  const nextRunDate = findRunAfter(rule, addDays(date, -1));
  const skippedRanges = rule.skippedRanges.filter(({to}) => to >= nextRunDate);
  const skippedRange = skippedRanges.find(({from, to}) =>
    matchesRange(nextRunDate, from, to),
  );
  if (skippedRange) {
    return scheduleRunFrom(rule, addDays(skippedRange.to, 1));
  }
  const isPastEnd = rule.endDate !== null && nextRunDate > rule.endDate;
  return isPastEnd || rule.remainingCount === 0
    ? applyEnd(rule)
    : {...rule, nextRunDate, skippedRanges};
}

/** Returns a new rule's `settings` with its first run. With the proposed start, the invoice has billed a period. */
export const startRule = (settings, invoiceDate) => ({
  ...settings,
  anchorDay: settings.anchorDay ?? deriveAnchorDay(settings, invoiceDate),
  nextRunDate: settings.startDate,
  lastRunDate: null,
  unbilledFrom: hasProposedStart(settings, invoiceDate)
    ? settings.startDate
    : null,
  pausedOn: null,
  skippedRanges: [],
});

/** Returns the rule as it is after the run on `nextRunDate`. */
export function advanceRule(rule) {
  const {nextRunDate, remainingCount} = rule;
  const unbilledFrom = findRunAfter(rule, nextRunDate);
  return scheduleRunFrom(
    {
      ...rule,
      lastRunDate: nextRunDate,
      unbilledFrom,
      remainingCount: remainingCount === null ? null : remainingCount - 1,
    },
    unbilledFrom,
  );
}

function listRunsWhile(rule, isIncluded) {
  const dates = [];
  let state = rule;
  while (state.nextRunDate && isIncluded(state.nextRunDate, dates.length)) {
    dates.push(state.nextRunDate);
    state = advanceRule(state);
  }
  return dates;
}

export const listUpcomingRuns = (rule, maxCount) =>
  listRunsWhile(rule, (date, index) => index < maxCount);

export const listRunsUntil = (rule, lastDate) =>
  listRunsWhile(rule, date => date <= lastDate);

/** A paused rule keeps the runs that were due when it was paused. */
export function listDueRuns(rule, today) {
  const lastDate = rule.active ? today : rule.pausedOn;
  return lastDate ? listRunsUntil(rule, lastDate) : [];
}

export const exceedsDueRunLimit = (rule, today) =>
  rule.active && listDueRuns(rule, today).length > MAX_DUE_RUN_COUNT;

export function assertDueRunLimit(rule, today) {
  if (exceedsDueRunLimit(rule, today)) {
    throw new Refusal('too_many_due_runs', {maxCount: MAX_DUE_RUN_COUNT});
  }
}
