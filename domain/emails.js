import {isDraft} from './documents/status.js';
import {Refusal} from './refusals/index.js';

/** A client is only mailed a frozen document that still stands. */
export const canEmailDocument = document =>
  !isDraft(document) && document.status !== 'cancelled';

export function assertCanEmail(document) {
  if (!canEmailDocument(document)) {
    throw new Refusal(
      isDraft(document) ? 'email_requires_number' : 'invoice_cancelled',
      {number: document.number},
    );
  }
}
