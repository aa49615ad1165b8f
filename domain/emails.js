import {assertNotImported, isDraft} from './documents/status.js';
import {Refusal} from './refusals/index.js';

/** A client is only mailed a frozen document that still stands and has a PDF. */
export const canEmailDocument = document =>
  !isDraft(document) && document.status !== 'cancelled' && !document.isImported;

export function assertCanEmail(document) {
  assertNotImported(document);
  if (!canEmailDocument(document)) {
    throw new Refusal(
      isDraft(document) ? 'email_requires_number' : 'invoice_cancelled',
      {number: document.number},
    );
  }
}
