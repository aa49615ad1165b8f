import Big from 'big.js';
import {CURRENCIES, HOME_CURRENCY} from './currencies.js';
import {removeInvisibleCharacters} from './text.js';

export const ZERO = '0.00';

/** Rounds half up to paise. Every amount in the product has this form. */
export const roundMoney = value => Big(value).round(2).toFixed(2);

export const sumMoney = amounts =>
  roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));

export const sumMoneyBy = (records, field) =>
  sumMoney(records.map(record => record[field]));

export const addMoney = (left, right) => roundMoney(Big(left).plus(right));

export const subtractMoney = (left, right) =>
  roundMoney(Big(left).minus(right));

export const negateMoney = amount => roundMoney(Big(amount).neg());

export const calculatePercentage = (amount, percent) =>
  roundMoney(Big(amount).times(percent).times('0.01'));

export const isGreater = (left, right) => Big(left).gt(right);

export const minMoney = (left, right) =>
  isGreater(left, right) ? right : left;

export const maxMoney = (left, right) =>
  isGreater(left, right) ? left : right;

export const isPositive = amount => Big(amount).gt(0);

export const isZero = amount => Big(amount).eq(0);

/** Hands out `amount` to each of `limits` in turn, and returns what each one gets. */
export function fillInOrder(amount, limits) {
  let remaining = amount;
  return limits.map(limit => {
    const share = minMoney(remaining, limit);
    remaining = subtractMoney(remaining, share);
    return share;
  });
}

/** Whole paise are exact as numbers, and quicker to add in a search. `amount` has two decimals. */
export const toPaise = amount => Number(amount.replace('.', ''));

export const fromPaise = paise => roundMoney(Big(paise).div(100));

/** Returns `amount` × `part` ÷ `whole`. */
export const calculateShare = (amount, part, whole) =>
  roundMoney(Big(amount).times(part).div(whole));

/** Values `amount` at the rate of a document. One in rupees has no rate. */
export const convertToRupees = (amount, {exchangeRate}) =>
  exchangeRate ? roundMoney(Big(amount).times(exchangeRate)) : amount;

export const convertFromRupees = (amountInr, {exchangeRate}) =>
  exchangeRate ? roundMoney(Big(amountInr).div(exchangeRate)) : amountInr;

const INDIAN_GROUP_START = /\B(?=(\d{2})*\d{3}\.)/g;
const INTERNATIONAL_GROUP_START = /\B(?=(\d{3})+\.)/g;

// Not Intl: Hermes takes number formats from the operating system, so they vary.
function formatSigned(amount, currency, prefix) {
  const rounded = Big(amount).round(2);
  const groupStart =
    currency === HOME_CURRENCY ? INDIAN_GROUP_START : INTERNATIONAL_GROUP_START;
  const digits = rounded.abs().toFixed(2).replace(groupStart, ',');
  return `${rounded.lt(0) ? '−' : ''}${prefix}${digits}`;
}

/** Formats 118000 as `1,18,000.00` in rupees, and as `118,000.00` in another currency. */
export const formatAmount = (amount, currency = HOME_CURRENCY) =>
  formatSigned(amount, currency, '');

/** Formats an amount of a client's, as `₹1,18,000.00`, `$118,000.00` or `AED 118,000.00`. */
export const formatMoney = (amount, currency = HOME_CURRENCY) =>
  formatSigned(
    amount,
    currency,
    CURRENCIES[currency].symbol ?? `${currency}\u00A0`,
  );

/** Formats an amount that is always in rupees, such as a company total, a tax or a deposit. */
export const formatRupees = amount => formatMoney(amount, HOME_CURRENCY);

const MAX_DECIMAL_LENGTH = 40;
const UNIT_REMOVERS = {
  none: text => text,
  percent: text => text.replace(/\s*%$/, ''),
  rupees: text =>
    text
      .replace(/^(-?)\s*(?:₹|INR|Rs\.?)\s*/i, '$1')
      .replace(/\s*(?:\/-|₹|INR|Rs\.?)$/i, ''),
};
const PLAIN_DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_DECIMAL = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/** Returns `text` without its rupee sign and grouping, so that part of an amount can be searched for. */
export const removeAmountFormatting = text =>
  UNIT_REMOVERS.rupees(text).replace(/,/g, '');

/**
 * Parses a number as people type it: `1,23,456.50`, `₹ 500/-`, `18%`. `unit` is
 * `rupees`, `percent` or `none`. Returns a Big, or null for other text, including
 * another unit's symbol and the ambiguous `5323,54`.
 */
export function parseDecimal(value, unit = 'rupees') {
  const text = removeInvisibleCharacters(String(value));
  if (text.length > MAX_DECIMAL_LENGTH) {
    return null;
  }
  const digits = UNIT_REMOVERS[unit](text.replace('−', '-'));
  const isDecimal = PLAIN_DECIMAL.test(digits) || GROUPED_DECIMAL.test(digits);
  return isDecimal ? Big(digits.replace(/,/g, '')) : null;
}
