import _ from 'lodash';
import {toKey} from './narration.js';
import {
  findNameField,
  isBankName,
  isGateway,
  isPayerName,
} from './payerNames.js';

// An ID fills a field of its own. One inside a remark may be the payee's, and one after `*` is masked.
const UPI_ID = /(?:^|[-/:]|FROM )((?:[\w.]+-(?=\d{1,2}@))?[\w.]+@\w*)/;
const PAYEE_UPI_ID = /\bTO[ :]+[\w.-]+@/;
// ICICI writes UPI/reference/remark/ID/bank, and may cut the ID before its @.
const CUT_UPI_ID = /\bUPI\/\d{12}\/[^/]*\/([\w.-]{12,}|[6-9]\d{9})\/([^/]*)/;
const UPI_REMARK = /(\bUPI\/\d{12}\/)[^/]*(?=\/[\w.-]+@)/;
const MIN_UPI_USER_LENGTH = 3;

// SBI books other banks' transfers from its own pool accounts, which are longer and have no name.
const SBI_ACCOUNT = /\bTRANSFER (?:FROM|TO) 0*(\d{11}) +\p{L}/u;
const HDFC_ACCOUNT =
  /^(?:(\d{14})-TPT-|(?:FT|IB FUNDS TRANSFER)[ -]+CR[ -]+(\d{14})\b)/;

const removeUpiRemark = narration => narration.replace(UPI_REMARK, '$1');

function findUpiId(narration) {
  if (!/\bUPI/.test(narration)) {
    return null;
  }
  const [, cutId, nextField = ''] = CUT_UPI_ID.exec(narration) ?? [];
  const id =
    UPI_ID.exec(removeUpiRemark(narration).replace(PAYEE_UPI_ID, ''))?.[1] ??
    (isBankName(nextField) ? cutId : '');
  const [user] = id.split('@');
  return user.length >= MIN_UPI_USER_LENGTH &&
    !/XXX|^PAYMENTS?$/.test(user) &&
    !isGateway(user)
    ? id
    : null;
}

function findAccountNumber(narration, reference) {
  const match =
    SBI_ACCOUNT.exec(`${reference}|${narration}`) ??
    HDFC_ACCOUNT.exec(narration);
  return match && (match[1] ?? match[2]);
}

/** Returns the payer's name as the bank gives it, or null. */
export function findPayerName({narration}) {
  const field = findNameField(narration.toUpperCase());
  return isPayerName(field) ? field : null;
}

/** Lists what identifies the payer of a deposit, most specific first. A remark never does. */
export function listPayerKeys(line) {
  const [narration, reference] = [line.narration, line.reference].map(
    _.toUpper,
  );
  const identifiers = {
    account: findAccountNumber(narration, reference),
    upi: findUpiId(narration),
    name: toKey(findPayerName(line)),
  };
  return _.map(_.pickBy(identifiers), (value, kind) => `${kind}:${value}`);
}

/** Returns the key under which a confirmed deposit's payer is remembered, or null. */
export const getPayerKey = line => listPayerKeys(line)[0] ?? null;

export const isNameKey = key => key.startsWith('name:');

/** Returns the text in which to look for clients' names, without that of the payer's bank. */
export function getNameSearchText({narration, reference}) {
  const nameField = findNameField(narration.toUpperCase());
  const holdsName = field => nameField !== '' && field.includes(nameField);
  return `${narration}/${reference ?? ''}`
    .toUpperCase()
    .replace(/[^-/*]+/g, field =>
      isBankName(field) && !holdsName(field) ? '' : field,
    );
}

/** Lists the fields that may hold the payer's name: only the name field, if the narration has one. */
export function listNameFields(line) {
  const name = findPayerName(line);
  return name
    ? [name]
    : removeUpiRemark(getNameSearchText(line)).split(/[-/*@:]|\d{3,}/);
}
