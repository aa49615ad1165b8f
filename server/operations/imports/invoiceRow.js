import {addDays} from '@kaambahi/domain/calendar';
import {isZero} from '@kaambahi/domain/money';
import _ from 'lodash';
import {
  assertNotShortened,
  quoteText,
  RowError,
  toKeyword,
} from '../../spreadsheets/cells.js';
import {explainOtherGroup} from './clientRow.js';
import {CREDIT_MESSAGE, readAmounts} from './invoiceAmounts.js';
import {assertRowsAgree, isOnAccount, isSale} from './invoiceGroups.js';
import {clearPlaceholders, toSingleLine} from './values.js';

const MAX_NUMBER_LENGTH = 50;
const DRAFT_STATUS = /^(draft|pendingapproval)/;
const VOID_STATUS = /^(void|cancel|deleted|writtenoff|writeoff)/;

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

function readDates(cells, {parseDate, today, organisation}) {
  const date = parseDate(cells.date, 'Date');
  if (!date) {
    throw new RowError('The invoice date is missing.');
  }
  if (date > today) {
    throw new RowError(`Date ${quoteText(cells.date)} is in the future.`);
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

function explainOtherRow(cells) {
  const {number, name, date, total, balance, type} = cells;
  if (_.compact([number, name, date, total || balance]).length <= 1) {
    return 'Is a heading, a note or a total, not an invoice.';
  }
  return isSale(cells)
    ? explainOtherGroup(cells)
    : `Its type is ${quoteText(type)}, not a sale.`;
}

/**
 * Returns `{invoice}` for an unpaid invoice, and otherwise `{skipReason, usedNumber?}`.
 * `usedNumber` is the number of a paid or void invoice, which must not be issued again.
 */
export function readInvoiceRow(group, options) {
  const {cells} = group;
  const {number} = cells;
  const status = toKeyword(cells.status);
  const statusReason = `${quoteText(number)} has the status ${quoteText(cells.status)}.`;
  const skipReason = explainOtherRow(cells);
  if (skipReason) {
    return {skipReason};
  }
  if (isOnAccount(cells)) {
    throw new RowError(CREDIT_MESSAGE);
  }
  assertRowsAgree(group);
  if (DRAFT_STATUS.test(status)) {
    return {skipReason: statusReason};
  }
  if (VOID_STATUS.test(status)) {
    return {skipReason: statusReason, usedNumber: number};
  }
  const amounts = readAmounts(cells, options.layout);
  if (isZero(amounts.balance)) {
    return {skipReason: `${quoteText(number)} is paid.`, usedNumber: number};
  }
  const filledCells = clearPlaceholders(cells);
  return {
    invoice: {
      number: readNumber(filledCells),
      ...readDates(filledCells, options),
      ...amounts,
    },
  };
}
