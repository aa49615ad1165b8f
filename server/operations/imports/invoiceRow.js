import {addDays} from '@kaambahi/domain/calendar';
import {isZero} from '@kaambahi/domain/money';
import {
  assertNotShortened,
  quoteText,
  RowError,
} from '../../spreadsheets/cells.js';
import {isGarbled} from '../../spreadsheets/rowProblems.js';
import {readCreditAmount, readInvoiceAmounts} from './invoiceAmounts.js';
import {isOnAccount} from './invoiceKinds.js';
import {toNumberKey, toSingleLine} from './values.js';

const MAX_NUMBER_LENGTH = 50;

function readNumber({number}) {
  if (!number) {
    throw new RowError('The invoice number is missing.');
  }
  if (number.length > MAX_NUMBER_LENGTH) {
    throw new RowError(
      `An invoice number can have at most ${MAX_NUMBER_LENGTH} characters.`,
    );
  }
  assertNotShortened(number, 'Invoice number');
  return toSingleLine(number);
}

function readPastDate(text, {parseDate, today}) {
  const date = parseDate(text, 'Date');
  if (date > today) {
    throw new RowError(`Date ${quoteText(text)} is in the future.`);
  }
  return date;
}

function readDates(cells, {parseDate, today, organisation}) {
  const date = readPastDate(cells.date, {parseDate, today});
  if (!date) {
    throw new RowError('The invoice date is missing.');
  }
  const dueDate =
    parseDate(cells.dueDate, 'Due date') ??
    addDays(date, organisation.termsDays);
  if (dueDate < date) {
    throw new RowError(
      `Due date ${quoteText(cells.dueDate)} is before the invoice date.`,
    );
  }
  return {date, dueDate};
}

function assertUnderstood({cells, kind, status}) {
  if (kind === 'line') {
    throw new RowError(
      'This row has an amount, but no invoice number, client or date.',
    );
  }
  if (kind === 'unknown') {
    throw new RowError(
      `The voucher type ${quoteText(cells.type)} is unknown. Say what it is in the preview.`,
    );
  }
  if (!status) {
    throw new RowError(
      `The status ${quoteText(cells.status)} is unknown. Say what it means in the preview.`,
    );
  }
}

function readCredit(row, options) {
  const {cells, kind} = row;
  const amount = readCreditAmount(row);
  if (isZero(amount)) {
    return {skipReason: 'Is a credit that is used up.'};
  }
  const number = cells.number && !isOnAccount(cells) ? readNumber(cells) : null;
  return {
    credit: {kind, number, date: readPastDate(cells.date, options), amount},
  };
}

/** Returns `{invoice}` for an unpaid invoice, `{credit}` for an unused credit, or `{skipReason}`. */
export function readInvoiceRow(row, options) {
  const {cells, kind, status} = row;
  const subject = cells.number ? quoteText(cells.number) : 'It';
  if (status === 'draft' || status === 'void') {
    const state = status === 'draft' ? 'a draft' : 'cancelled or written off';
    return {skipReason: `${subject} is ${state}.`};
  }
  assertUnderstood(row);
  if (kind !== 'sale') {
    return readCredit(row, options);
  }
  const amounts = readInvoiceAmounts(row, options.layout);
  if (isZero(amounts.balance)) {
    return {skipReason: `${subject} is paid.`};
  }
  return {
    invoice: {
      number: readNumber(cells),
      ...readDates(cells, options),
      ...amounts,
    },
  };
}

const hasNumber = ({number}) =>
  number &&
  number.length <= MAX_NUMBER_LENGTH &&
  !isGarbled(number) &&
  !isOnAccount({number});

/** Lists `{number, kind}` for each of the firm's own documents in `groups`, whatever its outcome. */
export const listUsedNumbers = groups =>
  groups
    .filter(({kind, cells}) => kind && kind !== 'other' && hasNumber(cells))
    .map(({kind, cells}) => ({number: toNumberKey(cells.number), kind}));
