import {MAX_AMOUNT} from '@kaambahi/domain/limits';
import {
  parseDecimal,
  roundMoney,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import _ from 'lodash';

const MAX_QUOTED_LENGTH = 60;
const SIDES = {
  d: 'debit',
  dr: 'debit',
  debit: 'debit',
  db: 'debit',
  withdrawal: 'debit',
  c: 'credit',
  cr: 'credit',
  credit: 'credit',
  deposit: 'credit',
};
const SIDE_MARK = /^(dr|cr)\b\.? ?| ?\(?(dr|cr)\.?\)?$/i;
const ACCOUNTING_ZERO = /^(₹ ?)?([-–—]|nil)$/i;
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+\d+$/i;

export const FOREIGN_CURRENCY = /[$€£¥]|\b(USD|EUR|GBP|AED|SGD|AUD|CAD|JPY)/i;

/** Refuses one row. Its message is shown to the user beside the row number. */
export class RowError extends Error {}

export const quoteText = text =>
  `“${_.truncate(text, {length: MAX_QUOTED_LENGTH})}”`;

/** Reduces a column name or a fixed word to its lower-case letters, digits and `%`. */
export const toKeyword = text =>
  text
    .toLowerCase()
    .replace(/\( ?(in )?(inr|rs\.?|₹) ?\)/g, '')
    .replace(/[^\p{L}\p{M}\p{N}%]/gu, '');

/** Returns `debit`, `credit` or null. */
export const parseSide = text =>
  Object.hasOwn(SIDES, toKeyword(text)) ? SIDES[toKeyword(text)] : null;

/** A narrow column is saved as 1.18E+05, which has lost its last digits. */
export function assertNotShortened(text, label) {
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new RowError(
      `${label} ${quoteText(text)} was shortened by the spreadsheet, and may have lost digits. Show it in full and save again.`,
    );
  }
}

const normaliseNumber = text =>
  text
    .replace(/^\(-\)/, '-')
    .replace(/^(₹ ?)?\((.*)\)$/, '-$2')
    .replace(/^([\d,.]+)-$/, '-$1')
    .replace(/^-[, ]+/, '-')
    .replace(/^\+ ?/, '')
    .replace(/(?<=\d) (?=\d)/g, ',');

const parseDigits = text =>
  parseDecimal(normaliseNumber(text.replace(SIDE_MARK, '')));

function findSide(text) {
  const [mark] = SIDE_MARK.exec(text) ?? [];
  return mark ? parseSide(mark) : null;
}

/**
 * Parses `₹1,23,456.50`, `(500)` or `2,360.00 Dr` into `{amount, side}`. `amount`
 * keeps its sign, and is null for an empty cell. `label` names the cell in errors.
 */
export function parseAmountCell(text, label) {
  if (text === '' || ACCOUNTING_ZERO.test(text)) {
    return {amount: text === '' ? null : ZERO, side: null};
  }
  assertNotShortened(text, label);
  const subject = `${label} ${quoteText(text)}`;
  if (FOREIGN_CURRENCY.test(text)) {
    throw new RowError(`${subject} is not in rupees.`);
  }
  const decimal = parseDigits(text);
  if (!decimal) {
    throw new RowError(
      /\d/.test(text)
        ? `${subject} is not a clear amount. Write it like 5,323.54, with a point before the paise.`
        : `${subject} is not an amount.`,
    );
  }
  if (!decimal.round(2).eq(decimal)) {
    throw new RowError(
      `${subject} has a fraction of a paisa. Round it to at most two decimals.`,
    );
  }
  if (decimal.abs().gt(MAX_AMOUNT)) {
    throw new RowError(`${subject} is over the limit of ₹1,000 crore.`);
  }
  return {
    amount: roundMoney(decimal),
    side: findSide(text),
  };
}

/** Like parseAmountCell, for a figure that only serves as a check: other text gives null. */
export function findAmount(text) {
  const decimal = /\d/.test(text) && parseDigits(text);
  return decimal ? {amount: roundMoney(decimal), side: findSide(text)} : null;
}

/** Returns the amount in `text`, negated if it is marked with `negativeSide`, or null. */
export function findSignedAmount(text, negativeSide) {
  const {amount = null, side} = findAmount(text) ?? {};
  return side === negativeSide ? subtractMoney(ZERO, amount) : amount;
}
