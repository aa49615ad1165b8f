import _ from 'lodash';
import {addDays, splitDate} from '../calendar.js';
import {Refusal} from '../refusals/index.js';
import {applyChanges} from '../schemas/parsing.js';
import {ruleSettingsSchema} from '../schemas/recurringRules.js';
import {deriveAnchorDay, findRunAfter} from './schedule.js';

export const RULE_STATUSES = ['active', 'paused', 'ended'];

const SCHEDULE_FIELDS = ['frequency', 'startDate', 'anchorDay'];

export function getRuleStatus({active, nextRunDate}) {
  if (nextRunDate === null) {
    return 'ended';
  }
  return active ? 'active' : 'paused';
}

export const applyEnd = rule => ({...rule, active: false, nextRunDate: null});

/** Sets the next run, or ends the rule if its end date or count excludes that run. */
function scheduleRun(rule, nextRunDate) {
  const isPastEnd = rule.endDate !== null && nextRunDate > rule.endDate;
  return isPastEnd || rule.remainingCount === 0
    ? applyEnd(rule)
    : {...rule, nextRunDate};
}

/** Returns a new rule's `settings` with its first run. */
export const startRule = (settings, invoiceDate) => ({
  ...settings,
  anchorDay: settings.anchorDay ?? deriveAnchorDay(settings, invoiceDate),
  nextRunDate: settings.startDate,
  lastRunDate: null,
});

/** Returns the rule as it is after the run on `nextRunDate`. */
export function advanceRule(rule) {
  const {nextRunDate, remainingCount} = rule;
  return scheduleRun(
    {
      ...rule,
      lastRunDate: nextRunDate,
      remainingCount: remainingCount === null ? null : remainingCount - 1,
    },
    findRunAfter(rule, nextRunDate),
  );
}

/** A resumed or rescheduled rule continues from `today`, and never repeats a run. */
export function applyRuleChanges(current, changes, today) {
  if (getRuleStatus(current) === 'ended') {
    throw new Refusal('recurring_rule_ended');
  }
  const {startDate = current.startDate} = changes;
  const anchorDay =
    changes.anchorDay ??
    (startDate === current.startDate
      ? current.anchorDay
      : splitDate(startDate).day);
  const rule = applyChanges(ruleSettingsSchema, current, {
    ...changes,
    anchorDay,
  });

  const isResumed = rule.active && !current.active;
  const isRescheduled = SCHEDULE_FIELDS.some(
    field => rule[field] !== current[field],
  );
  const nextRunDate =
    isResumed || isRescheduled
      ? findRunAfter(rule, _.max([addDays(today, -1), rule.lastRunDate]))
      : rule.nextRunDate;
  return scheduleRun(rule, nextRunDate);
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

export const countDueRuns = (rule, today) =>
  listRunsWhile(rule, date => date <= today).length;
