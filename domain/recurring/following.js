import _ from 'lodash';
import {templateSchema} from '../schemas/recurringRules.js';
import {expandMonths, hasMonthToken, tokeniseMonths} from './monthTokens.js';
import {getRuleStatus} from './rules.js';
import {buildTemplate, getRuleClient} from './template.js';

/** True if `rule` repeats `invoice`, or repeats or made the invoice that it replaces. */
export const canFollowInvoice = (rule, {id, replacesId, recurringId}) =>
  getRuleStatus(rule) !== 'ended' &&
  (_.compact([id, replacesId]).includes(rule.templateDocId) ||
    (Boolean(replacesId) && rule.id === recurringId));

/** Gives the `lines` of an invoice of `date` the month tokens of `ruleLines`, if those have any. */
function restoreMonthTokens(lines, ruleLines, date) {
  if (!ruleLines.some(hasMonthToken)) {
    return lines;
  }
  const runLines = expandMonths(ruleLines, date);
  const tokenisedLines = tokeniseMonths(lines, date);
  return lines.map((line, index) => {
    const ruleIndex = _.findIndex(runLines, {description: line.description});
    const {description} = ruleLines[ruleIndex] ?? tokenisedLines[index];
    return {...line, description};
  });
}

/** Returns `rule` with the client and content of `invoice`. A code or a month token that only the rule has stays. */
export function followInvoice(rule, invoice) {
  const template = buildTemplate(invoice, invoice.buyer ?? getRuleClient(rule));
  const ruleLines = _.keyBy(rule.template.lines, 'description');
  const lines = restoreMonthTokens(
    template.lines,
    rule.template.lines,
    invoice.date,
  ).map(line => ({
    ...line,
    hsnSac: line.hsnSac ?? ruleLines[line.description]?.hsnSac ?? null,
  }));
  return {...rule, clientId: invoice.clientId, template: {...template, lines}};
}

/** True if following `invoice` would not change `rule`. */
export function matchesInvoice(rule, invoice) {
  // Parsed, because an older template lacks the newer fields.
  const template = {
    taxOption: null,
    ...rule.template,
    ...templateSchema.parse(rule.template),
  };
  return _.isEqual(followInvoice(rule, invoice), {...rule, template});
}
