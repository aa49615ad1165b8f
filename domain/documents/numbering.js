import {getFinancialYear} from '../calendar.js';
import {Refusal} from '../refusals/index.js';

// Rule 46 of the CGST Rules.
const MAX_NUMBER_LENGTH = 16;

const NUMBER_IN_TEXT = /[\w/-]{1,16}\/\d{4,}/g;
const WORD_JOINER = '\u2060';

export const CREDIT_NOTE_PREFIX = 'CN';
export const VOUCHER_PREFIXES = {receipt_voucher: 'RV', refund_voucher: 'RF'};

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

/** Adds word joiners, so that no line of `text` ends inside a document number. For display only. */
export const preventNumberBreaks = text =>
  text.replace(NUMBER_IN_TEXT, number =>
    number.replace(/[/-]/g, `$&${WORD_JOINER}`),
  );

/** Rejects a label that no date has, such as `26-28`, or `2026` with an April start. */
export function assertFinancialYear(financialYear, fyStartMonth) {
  const startYear = `20${financialYear.split('-')[0].slice(-2)}`;
  const {label} = getFinancialYear(`${startYear}-12-31`, fyStartMonth);
  if (label !== financialYear) {
    throw new Refusal('unknown_financial_year', {
      financialYear,
      example: label,
    });
  }
}

export function assertNumberFits(number) {
  if (number.length > MAX_NUMBER_LENGTH) {
    throw new Refusal('number_too_long', {number});
  }
}
