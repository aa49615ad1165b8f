import _ from 'lodash';
import {countDaysBetween} from '../calendar.js';

const MAX_PHRASE_TOKEN_COUNT = 6;
const MAX_REFERENCE_AGE_DAYS = 10;
const CHEQUE_NUMBER_LENGTH = 6;
const MIN_PAYER_KEY_LENGTH = 4;

// NEFT has 16 characters, RTGS 22, and IMPS and UPI 12 digits.
const UTR = /\b(?=[A-Z\d]*\d{6})([A-Z][A-Z\d]{15,21}|\d{12})\b(?!@)/;
const FINANCIAL_YEAR = /(20)?\d\d-\d\d[/-]/g;
const SERIAL_LIST =
  /\b(?:INVOICE|INV|BILL)S?\W{0,3}(?:NOS?\W{0,3})?(?:\d{1,6}\b(?:[ ,&+]|AND){0,5})+/g;
const BANKING_WORDS = new Set(
  `ACH ADVANCE AND ATTN BILL BILLS BY CASH CHEQUE CHQ CLEARING CLG CMS CR CREDIT CTS DEP DEPOSIT
   FEE FEES FOR FROM FT FUND FUNDS IFT IMPS INB INF INFT INV INVOICE INWARD MICR MMT NACH NEFT NO
   PART PAY PAYMENT PMT REF RETAINER RTGS TO TPT TRANSFER TRF UPI UTR VENDOR`.split(
    /\s+/,
  ),
);

/** Splits `text` into upper-case runs of letters and runs of digits. */
export const splitTokens = text =>
  (text ?? '').toUpperCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];

/** Drops case and punctuation, which banks change freely. */
export const toKey = text => splitTokens(text).join('');

/** Returns the transfer's unique transaction reference (UTR), or null. */
export const findUtr = ({narration = '', reference}) =>
  UTR.exec(
    `${reference?.replace(/^0+(?=.{12})/, '')} ${narration}`.toUpperCase(),
  )?.[0] ?? null;

/** Returns the keys of all short runs of tokens, among which a number or reference is looked up. */
export function listPhrases({narration, reference}) {
  const tokens = splitTokens(`${narration} ${reference ?? ''}`);
  const phrases = tokens.flatMap((token, start) =>
    _.times(MAX_PHRASE_TOKEN_COUNT, offset =>
      tokens.slice(start, start + offset + 1).join(''),
    ),
  );
  const unpaddedReference = toKey(reference)
    .replace(/^0+/, '')
    .padStart(CHEQUE_NUMBER_LENGTH, '0');
  return _.uniq(reference ? [...phrases, unpaddedReference] : phrases);
}

/** Returns the key of a typed `reference`, or null if it is too short to identify a transfer. */
export function getReferenceKey({reference}) {
  const key = findUtr({reference}) ?? toKey(reference);
  return key.length >= CHEQUE_NUMBER_LENGTH && /\d{4}/.test(key) ? key : null;
}

export const countDaysApart = (left, right) =>
  Math.abs(countDaysBetween(left.date, right.date));

/** `record` is a payment or a report. Any reference but a UTR may recur, so it must be recent. */
export function sharesReference(deposit, record) {
  return (
    listPhrases(deposit).includes(getReferenceKey(record)) &&
    (findUtr(record) !== null ||
      countDaysApart(deposit, record) <= MAX_REFERENCE_AGE_DAYS)
  );
}

/** Returns 12 and 13 for `BILL NO 12, 13` or `INV/26-27/0012 0013`. */
export const listInvoiceSerials = narration =>
  _.flatMap(
    narration.toUpperCase().replace(FINANCIAL_YEAR, '').match(SERIAL_LIST),
    text => text.match(/\d+/g).map(Number),
  );

/** Returns the first name-like field of `narration`, which recurs in the payer's later deposits. */
export function getPayerKey(narration) {
  const isNameWord = word => !/\d/.test(word) && !BANKING_WORDS.has(word);
  const keys = narration
    .toUpperCase()
    .split(/[-/*:]|@\w*/)
    .filter(field => !/\bBANK\b/.test(field))
    .map(field => toKey(field.split(/[ .,]/).filter(isNameWord).join('')));
  return keys.find(key => key.length >= MIN_PAYER_KEY_LENGTH) ?? null;
}

export function inferPaymentMethod(narration) {
  if (/\bUPI\b/i.test(narration)) {
    return 'upi';
  }
  return /\b(BY CASH|CASH DEP)/i.test(narration) ? 'cash' : 'bank';
}
