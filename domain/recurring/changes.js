import _ from 'lodash';
import {addDays, getMonthRange, splitDate} from '../calendar.js';
import {Refusal} from '../refusals/index.js';
import {applyChanges} from '../schemas/parsing.js';
import {ruleSettingsSchema} from '../schemas/recurringRules.js';
import {getWeekStart} from '../time/weeks.js';
import {getRuleStatus, listDueRuns, scheduleRunFrom} from './rules.js';

const SCHEDULE_FIELDS = ['frequency', 'startDate', 'anchorDay'];

const isRescheduled = (current, rule) =>
  SCHEDULE_FIELDS.some(field => rule[field] !== current[field]);

/** Two runs bill the same period if they share a month, or a week when either of `rules` is weekly. */
const getPeriodStart = (rules, date) =>
  _.some(rules, {frequency: 'weekly'})
    ? getWeekStart(date)
    : getMonthRange(date).from;

function applySettings(current, changes) {
  const {startDate = current.startDate} = changes;
  const anchorDay =
    changes.anchorDay ??
    (startDate === current.startDate
      ? current.anchorDay
      : splitDate(startDate).day);
  return applyChanges(ruleSettingsSchema, current, {...changes, anchorDay});
}

function getPauseChanges(current, active, today) {
  if (active === current.active) {
    return {};
  }
  if (!active) {
    return {pausedOn: today};
  }
  const {pausedOn, skippedRanges} = current;
  const pause = pausedOn && {
    from: addDays(pausedOn, 1),
    to: addDays(today, -1),
  };
  return {pausedOn: null, skippedRanges: _.compact([...skippedRanges, pause])};
}

/** Returns the date from which `rule` bills each period once, except those within a pause. */
function getContinuationDate(current, rule, today) {
  const {active, nextRunDate, unbilledFrom} = current;
  const keepsNextRun = active || listDueRuns(current, today).length > 0;
  if (!isRescheduled(current, rule)) {
    return rule.active && !keepsNextRun
      ? _.max([today, nextRunDate])
      : nextRunDate;
  }
  const rules = [current, rule];
  return _.max([
    keepsNextRun ? _.min([today, getPeriodStart(rules, nextRunDate)]) : today,
    unbilledFrom && getPeriodStart(rules, unbilledFrom),
  ]);
}

/** `continueFrom` overrides the date from which the rule runs. A date that has run never runs again. */
export function applyRuleChanges(current, {continueFrom, ...changes}, today) {
  if (getRuleStatus(current) === 'ended') {
    throw new Refusal('recurring_rule_ended');
  }
  const settings = applySettings(current, changes);
  const rule = {
    ...settings,
    ...getPauseChanges(current, settings.active, today),
    ...(continueFrom && {skippedRanges: []}),
  };
  return scheduleRunFrom(
    rule,
    _.max([
      continueFrom ?? getContinuationDate(current, rule, today),
      rule.lastRunDate && addDays(rule.lastRunDate, 1),
    ]),
  );
}

/**
 * Returns what `changes` leave out by default: `skippedDates`, the due runs whose periods end
 * before `nextRunDate`, and `repeatDate`, a coming date in a billed period, or null.
 */
export function reviewRuleChanges(current, changes, today) {
  const rule = applyRuleChanges(current, changes, today);
  const {nextRunDate} = rule;
  const comingDate = applyRuleChanges(
    current,
    {...changes, continueFrom: today},
    today,
  ).nextRunDate;
  const isRepeat =
    isRescheduled(current, rule) && (!nextRunDate || comingDate < nextRunDate);
  return {
    nextRunDate,
    repeatDate: isRepeat ? comingDate : null,
    skippedDates: listDueRuns(current, today).filter(
      date =>
        !nextRunDate || date < getPeriodStart([current, rule], nextRunDate),
    ),
  };
}
