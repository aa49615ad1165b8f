import _ from 'lodash';
import {quoteText, RowError, toKeyword} from '../../spreadsheets/cells.js';
import {toNumberKey} from './values.js';

const INVOICE_FIELDS = [
  'name',
  'date',
  'dueDate',
  'total',
  'balance',
  'paid',
  'status',
];
const MAX_LISTED_ROWS = 5;
const SALE_TYPE = /sale|invoice|bill|debitnote|^$/;
const OTHER_TYPE = /return|order|purchase|proforma|cancel/;

/** False for the payments, credit notes and orders that a register lists among its invoices. */
export const isSale = ({type}) =>
  SALE_TYPE.test(toKeyword(type)) && !OTHER_TYPE.test(toKeyword(type));

export const isOnAccount = ({number}) => toKeyword(number) === 'onaccount';

/** Returns each invoice's first row, with the `laterRows` that have the same number. */
export function groupInvoiceRows(rows) {
  const groups = _.groupBy(rows, ({row, cells}) =>
    cells.number && isSale(cells) && !isOnAccount(cells)
      ? `number:${toNumberKey(cells.number)}`
      : `row:${row}`,
  );
  return Object.values(groups).map(group => {
    const {row, problem} = _.find(group, 'problem') ?? group[0];
    return {row, problem, cells: group[0].cells, laterRows: group.slice(1)};
  });
}

/** An export with a row for each line repeats the invoice's figures on every one of them. */
export function assertRowsAgree({row, cells, laterRows}) {
  const isConflicting = laterRows.some(later =>
    INVOICE_FIELDS.some(
      field =>
        later.cells[field] &&
        later.cells[field].toLowerCase() !== cells[field].toLowerCase(),
    ),
  );
  // Without a balance, equal amounts may as well be those of two equal lines.
  const mayHoldLineAmounts =
    laterRows.length > 0 && cells.lineItem && !cells.balance;
  if (isConflicting || mayHoldLineAmounts) {
    const rowNumbers = _.take(
      [row, ..._.map(laterRows, 'row')],
      MAX_LISTED_ROWS,
    );
    throw new RowError(
      `Rows ${rowNumbers.join(', ')} share the number ${quoteText(cells.number)} but do not give one client, date, total and balance. Keep one row for the whole invoice.`,
    );
  }
}
