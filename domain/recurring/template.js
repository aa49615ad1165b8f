import {addDays, countDaysBetween} from '../calendar.js';
import {getChosenPlaceOfSupply} from '../documents/draft.js';
import {calculateAmounts} from '../documents/rupeeAmounts.js';
import {resolveSupply} from '../gst/supply.js';
import {templateSchema} from '../schemas/recurringRules.js';
import {listCopiedLines} from '../timeBilling/timeLines.js';
import {expandMonths} from './monthTokens.js';

/** Copies what each run repeats. A null `placeOfSupply` follows the client's state. */
export const buildTemplate = (invoice, client) => ({
  ...templateSchema.parse({...invoice, lines: listCopiedLines(invoice)}),
  projectId: invoice.projectId,
  placeOfSupply: getChosenPlaceOfSupply(invoice, client),
  taxOption: invoice.taxOption,
  termsDays: countDaysBetween(invoice.date, invoice.dueDate),
});

/** Returns the fields of the draft for the rule's next run. */
export function buildRunFields({id, clientId, nextRunDate, template}) {
  const {termsDays, ...content} = template;
  return {
    ...content,
    lines: expandMonths(content.lines, nextRunDate),
    type: 'invoice',
    clientId,
    recurringId: id,
    date: nextRunDate,
    dueDate: addDays(nextRunDate, termsDays),
  };
}

/** Returns those details of the rule's client that decide its tax and currency. */
export const getRuleClient = rule => ({
  stateCode: rule.clientStateCode,
  gstin: rule.clientGstin,
  gstCategory: rule.clientGstCategory,
  currency: rule.currency,
});

/** Returns the template with the amounts that a run would have today. */
export function calculateRuleTotals(rule, organisation) {
  const {template} = rule;
  const content = {
    ...template,
    ...resolveSupply(template, {organisation, client: getRuleClient(rule)}),
  };
  return {...content, ...calculateAmounts(content)};
}
