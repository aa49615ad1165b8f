import {Refusal} from '../refusals/index.js';
import {isDraft} from './status.js';

export function assertPoNumberGiven(draft, client) {
  if (client.poRequired && !draft.poNumber) {
    throw new Refusal('po_number_required', {name: client.name});
  }
}

/** True if `record` has no PO number of its own, and so follows a change from `previousPoNumber`. */
export const inheritsPoNumber = ({poNumber}, previousPoNumber) =>
  !poNumber || poNumber === previousPoNumber;

/** An issued invoice keeps the order that it was billed under. */
export const followsQuotePoNumber = (invoice, previousPoNumber) =>
  isDraft(invoice)
    ? inheritsPoNumber(invoice, previousPoNumber)
    : !invoice.poNumber;

/** Returns the PO number of a draft that joins `project`, which may be null. */
export const resolvePoNumber = ({type, clientId, poNumber}, project) =>
  poNumber ??
  (type === 'invoice' && clientId === project?.clientId
    ? project.poNumber
    : null);
