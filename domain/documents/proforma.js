import _ from 'lodash';
import {addDays, countDaysBetween} from '../calendar.js';
import {Refusal} from '../refusals/index.js';
import {isDraft} from './status.js';

const REFERENCE_LENGTH = 6;

export const canBeProforma = document =>
  document.type === 'invoice' && isDraft(document);

/** A proforma takes no number from any series, so the client quotes the random end of its id. */
export const getProformaReference = ({id}) =>
  `PI-${id.slice(-REFERENCE_LENGTH).toUpperCase()}`;

/** Returns `draft` as it is printed and mailed as a proforma invoice. This is never stored. */
export function toProforma(draft) {
  if (!canBeProforma(draft)) {
    throw new Refusal('proforma_requires_draft');
  }
  return {...draft, isProforma: true, number: getProformaReference(draft)};
}

/** Returns the draft invoice on `date`, with as many days to pay. */
export const redateDraft = (draft, date) => ({
  ...draft,
  date,
  dueDate: addDays(date, countDaysBetween(draft.date, draft.dueDate)),
});

/** A voucher has one rate, so an advance for `invoice` takes the rate of most of its value. */
export const buildAdvanceTerms = (invoice, tds) => ({
  kind: 'advance',
  ..._.pick(invoice, ['placeOfSupply', 'taxOption']),
  gstRate:
    _.maxBy(invoice.taxSummary, row => Number(row.taxable))?.gstRate ?? null,
  tds,
  description: `Proforma invoice ${getProformaReference(invoice)}`,
});
