import _ from 'lodash';
import {countDaysBetween} from '../calendar.js';

const MAX_PHRASE_TOKEN_COUNT = 6;
const MAX_REFERENCE_AGE_DAYS = 10;
const CHEQUE_NUMBER_LENGTH = 6;

// NEFT has 16 characters, RTGS 22, and IMPS and UPI 12 digits.
const UTR = /\b(?=[A-Z\d]*\d{6})([A-Z][A-Z\d]{15,21}|\d{12})\b(?!@)/g;
const UTR_CHANNELS = [
  {name: /\b(NEFT|RTGS)/i, utrShape: /^[A-Z]/},
  {name: /\b(UPI|IMPS)\b/i, utrShape: /^\d/},
];
const PARTY_CLAUSE = /\bTRANSFER (FROM|TO) \d+[^/]*\/?/i;
const FINANCIAL_YEAR = /(20)?\d\d-\d\d[/-]/g;
const SERIAL_LIST =
  /\b(?:INVOICE|INV|BILL)S?\W{0,3}(?:NOS?\W{0,3})?(?:\d{1,6}\b(?:[ ,&+]|AND){0,5})+/g;

/** Splits `text` into upper-case runs of letters and runs of digits. */
export const splitTokens = text =>
  (text ?? '').toUpperCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];

/** Drops case and punctuation, which banks change freely. */
export const toKey = text => splitTokens(text).join('');

/** SBI's reference column also has the payer's account and name, which recur in every transfer. */
export const removeParty = reference =>
  reference?.replace(PARTY_CLAUSE, '').trim() || null;

const listUtrs = text => text.toUpperCase().match(UTR) ?? [];

/**
 * Returns the transfer's unique transaction reference (UTR), or null. Where the two fields
 * disagree, the narration has the payer's number and the reference the bank's own.
 */
export function findUtr({narration = '', reference}) {
  const [referenced] = listUtrs(reference?.replace(/^0+(?=.{12})/, '') ?? '');
  const narrated = listUtrs(narration);
  if (narrated.includes(referenced)) {
    return referenced;
  }
  const channel = UTR_CHANNELS.find(({name}) => name.test(narration));
  return (
    narrated.find(utr => channel?.utrShape.test(utr)) ??
    referenced ??
    narrated[0] ??
    null
  );
}

/** Returns the keys of all short runs of tokens, among which a number or reference is looked up. */
export function listPhrases(line) {
  const reference = removeParty(line.reference);
  const tokens = splitTokens(`${line.narration} ${reference ?? ''}`);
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

export function inferPaymentMethod(narration) {
  if (/\bUPI\b/i.test(narration)) {
    return 'upi';
  }
  return /\b(BY CASH|CASH DEP)/i.test(narration) ? 'cash' : 'bank';
}
