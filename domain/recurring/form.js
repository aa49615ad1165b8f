import _ from 'lodash';
import {createChargesFormSchema} from '../documents/form.js';
import {ruleFormSchema, templateSchema} from '../schemas/recurringRules.js';
import {applyRuleChanges} from './changes.js';
import {getRuleStatus, startRule} from './rules.js';
import {proposeStartDate} from './schedule.js';

export const RULE_ENDINGS = ['never', 'date', 'count'];

export const pickFormSettings = rule =>
  _.pick(rule, [
    'frequency',
    'startDate',
    'endDate',
    'remainingCount',
    'autoIssue',
    'autoEmail',
  ]);

export const buildNewRuleValues = invoice => ({
  frequency: 'monthly',
  startDate: proposeStartDate(invoice.date, 'monthly'),
  ending: 'never',
  endDate: null,
  remainingCount: '',
  autoIssue: false,
  autoEmail: false,
  followsMonth: true,
});

function getEnding({endDate, remainingCount}) {
  if (remainingCount !== null) {
    return 'count';
  }
  return endDate ? 'date' : 'never';
}

export const toRuleValues = rule => ({
  ...pickFormSettings(rule),
  ending: getEnding(rule),
  remainingCount: _.toString(rule.remainingCount),
});

/** Returns what saving `values` would make of `rule`, or of a new rule for `invoice`. Null while they are invalid. */
export function previewRule(values, {rule, invoice, today}) {
  const {data} = ruleFormSchema.safeParse(values);
  if (!data) {
    return null;
  }
  if (!rule) {
    return startRule(data, invoice.date);
  }
  return getRuleStatus(rule) === 'ended'
    ? rule
    : applyRuleChanges(rule, pickFormSettings(data), today);
}

export const templateFormSchema = createChargesFormSchema(templateSchema);
