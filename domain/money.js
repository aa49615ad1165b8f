import Big from 'big.js';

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

export const calculatePercentage = (amount, percent) =>
  roundMoney(Big(amount).times(percent).times('0.01'));

export const isGreater = (left, right) => Big(left).gt(right);

export const isPositive = amount => Big(amount).gt(0);

export const isZero = amount => Big(amount).eq(0);

// Not Intl: Hermes takes number formats from the operating system, so they vary.
function formatSigned(amount, symbol) {
  const rounded = Big(amount).round(2);
  const digits = rounded
    .abs()
    .toFixed(2)
    .replace(/\B(?=(\d{2})*\d{3}\.)/g, ',');
  return `${rounded.lt(0) ? '−' : ''}${symbol}${digits}`;
}

/** Formats 118000 as `1,18,000.00`. */
export const formatAmount = amount => formatSigned(amount, '');

/** Formats 118000 as `₹1,18,000.00`. */
export const formatRupees = amount => formatSigned(amount, '₹');

const MAX_DECIMAL_LENGTH = 40;
const UNIT_PREFIX = /^(-?)\s*(?:₹|INR|Rs\.?)\s*/i;
const UNIT_SUFFIX = /\s*(?:%|\/-|₹|INR)$/i;
const PLAIN_DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_DECIMAL = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/**
 * Parses a number as people type it: `1,23,456.50`, `₹ 500/-`, `18%`.
 * Returns a Big, or null for other text, including the ambiguous `5323,54`.
 */
export function parseDecimal(value) {
  const text = String(value).trim();
  if (text.length > MAX_DECIMAL_LENGTH) {
    return null;
  }
  const digits = text
    .replace('−', '-')
    .replace(UNIT_PREFIX, '$1')
    .replace(UNIT_SUFFIX, '');
  const isDecimal = PLAIN_DECIMAL.test(digits) || GROUPED_DECIMAL.test(digits);
  return isDecimal ? Big(digits.replace(/,/g, '')) : null;
}
