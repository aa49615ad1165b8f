import _ from 'lodash';
import {CURRENCY_CODES, getCurrencySymbol} from '../currencies.js';
import {MAX_AMOUNT} from '../limits.js';
import {parseDecimal, roundMoney} from '../money.js';

const CURRENCY_SIGNS = _.union(
  CURRENCY_CODES,
  CURRENCY_CODES.map(getCurrencySymbol),
);
const CURRENCY_PREFIX = new RegExp(
  `^(${CURRENCY_SIGNS.map(_.escapeRegExp).join('|')})`,
  'i',
);
// As in 0042, the end of a document's number.
const PADDED_SEQUENCE = /^0\d/;

/** Returns the amount that `searchText` spells, such as `48380.00` for `₹48,380`, or null. */
export function parseSearchAmount(searchText) {
  if (!searchText || PADDED_SEQUENCE.test(searchText)) {
    return null;
  }
  const decimal = parseDecimal(searchText.replace(CURRENCY_PREFIX, ''));
  return decimal?.gte('0.01') && decimal.lte(MAX_AMOUNT)
    ? roundMoney(decimal)
    : null;
}

export function matchesSearchAmount(amounts, searchText) {
  const amount = parseSearchAmount(searchText);
  return amount !== null && amounts.includes(amount);
}
