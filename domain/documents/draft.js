import _ from 'lodash';
import {addDays, countDaysBetween} from '../calendar.js';
import {MAX_AMOUNT} from '../limits.js';
import {isGreater, ZERO} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {calculateTotals, getTaxTreatment} from './totals.js';

export const NEW_DRAFT_STATE = {
  status: 'draft',
  number: null,
  amountPaid: ZERO,
  balance: ZERO,
  seller: null,
  buyer: null,
};

/** Recalculates the amounts, and drops the uploaded PDF that showed the old ones. */
export function recalculateDraft(draft, organisation) {
  const taxTreatment = getTaxTreatment(organisation, draft.placeOfSupply);
  const totals = calculateTotals({...draft, taxTreatment});
  if (isGreater(totals.total, MAX_AMOUNT)) {
    throw new Refusal('document_too_large');
  }
  return {...draft, ...totals, taxTreatment, pdfUrl: null};
}

/** Fills in the fields that were left blank, then calculates the amounts. */
export function completeDraft(draft, {organisation, client}) {
  const dueDate = draft.dueDate ?? addDays(draft.date, organisation.termsDays);
  return recalculateDraft(
    {
      ...draft,
      clientName: client.name,
      placeOfSupply: draft.placeOfSupply ?? client.stateCode,
      dueDate: draft.type === 'invoice' ? dueDate : null,
    },
    organisation,
  );
}

/** Returns the fields of a new draft like `document`, with the same days to pay. */
export const copyDocumentFields = (document, date) => ({
  ..._.pick(document, [
    'type',
    'clientId',
    'placeOfSupply',
    'lines',
    'discount',
    'terms',
  ]),
  date,
  dueDate:
    document.dueDate &&
    addDays(date, countDaysBetween(document.date, document.dueDate)),
});
