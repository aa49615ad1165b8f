import {Refusal} from '../refusals/index.js';

// Rule 46 of the CGST Rules.
const MAX_NUMBER_LENGTH = 16;

export const CREDIT_NOTE_PREFIX = 'CN';

export function getNumberPrefix(organisation, type) {
  const prefixes = {
    invoice: organisation.invoicePrefix,
    quote: organisation.quotePrefix,
    credit_note: CREDIT_NOTE_PREFIX,
  };
  return prefixes[type];
}

/** Formats a number such as `INV/26-27/0042`. */
export const formatDocumentNumber = ({prefix, financialYear, sequence}) =>
  `${prefix}/${financialYear}/${String(sequence).padStart(4, '0')}`;

export function assertNumberFits(number) {
  if (number.length > MAX_NUMBER_LENGTH) {
    throw new Refusal('number_too_long', {number});
  }
}
