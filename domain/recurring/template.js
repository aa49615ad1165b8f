import {addDays, countDaysBetween} from '../calendar.js';
import {getChosenPlaceOfSupply} from '../documents/draft.js';
import {calculateTotals, getTaxTreatment} from '../documents/totals.js';
import {templateSchema} from '../schemas/recurringRules.js';
import {listCopiedLines} from '../timeBilling/timeLines.js';

/** Copies what each run repeats. A null `placeOfSupply` follows the client's state. */
export const buildTemplate = (invoice, client) => ({
  ...templateSchema.parse({...invoice, lines: listCopiedLines(invoice)}),
  projectId: invoice.projectId,
  placeOfSupply: getChosenPlaceOfSupply(invoice, client),
  termsDays: countDaysBetween(invoice.date, invoice.dueDate),
});

/** Returns the fields of the draft for the rule's next run. */
export function buildRunFields({id, clientId, nextRunDate, template}) {
  const {termsDays, ...content} = template;
  return {
    ...content,
    type: 'invoice',
    clientId,
    recurringId: id,
    date: nextRunDate,
    dueDate: addDays(nextRunDate, termsDays),
  };
}

export const getRulePlaceOfSupply = ({template, clientStateCode}) =>
  template.placeOfSupply ?? clientStateCode;

/** Returns the template with the amounts that a run would have today. */
export function calculateRuleTotals(rule, organisation) {
  const placeOfSupply = getRulePlaceOfSupply(rule);
  const content = {
    ...rule.template,
    placeOfSupply,
    taxTreatment: getTaxTreatment(organisation, placeOfSupply),
  };
  return {...content, ...calculateTotals(content)};
}
