import {TAX_FIELDS} from '@kaambahi/domain/imports/meanings';
import {sumMoney, ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {
  findAmount,
  parseAmountCell,
  quoteText,
  RowError,
  toKeyword,
} from '../../spreadsheets/cells.js';
import {isOnAccount} from './invoiceKinds.js';
import {MissingDefaultError} from './plan.js';
import {toNumberKey} from './values.js';

const NUMBERED_KINDS = ['sale', 'credit_note', 'unknown'];
const IDENTITY_FIELDS = ['name', 'date', 'dueDate', 'status', 'currency'];
const AMOUNT_FIELDS = ['total', 'balance', 'paid', 'credit'];
const MAX_LISTED_ROWS = 5;
// A line with the highest GST rate, and a rupee of rounding.
const MAX_TAX_FACTOR = 1.4;
const MAX_ROUND_OFF = 1;

const isSettled = ({status, cells}) =>
  status === 'paid' ||
  status === 'void' ||
  findAmount(cells.balance)?.amount === ZERO;

/** Numbers restart each year, so a settled invoice is no rival to an unpaid one with its number. */
function splitReusedNumber(rows) {
  if (rows.length === 1 || !rows.every(({cells}) => cells.date)) {
    return [rows];
  }
  const documents = Object.values(_.groupBy(rows, 'cells.date'));
  const unsettled = documents.filter(document => !document.every(isSettled));
  return unsettled.length <= 1 ? documents : [rows];
}

/** Returns the first row of each document, with its `laterRows`. Any other row stands alone. */
export function groupInvoiceRows(rows) {
  const keysByRow = new Map();
  for (const {row, kind, cells} of rows) {
    if (cells.number && NUMBERED_KINDS.includes(kind)) {
      keysByRow.set(row, `${kind}:${toNumberKey(cells.number)}`);
    } else if (cells.number && kind === 'advance' && !isOnAccount(cells)) {
      // A reference such as "Adv 1" recurs across clients and dates.
      keysByRow.set(
        row,
        `${kind}:${toNumberKey(cells.number)}:${cells.name}:${cells.date}`,
      );
    } else if (kind === 'line') {
      keysByRow.set(row, keysByRow.get(row - 1));
    }
  }
  const groups = _.groupBy(rows, ({row}) => keysByRow.get(row) ?? `row:${row}`);
  return Object.values(groups)
    .flatMap(splitReusedNumber)
    .map(([first, ...laterRows]) => ({...first, laterRows}));
}

const agreeOn = (rows, fields) =>
  fields.every(field => {
    const texts = _.compact(rows.map(({cells}) => cells[field].toLowerCase()));
    return _.uniq(texts).length <= 1;
  });

/** True if the rows' equal total cannot be that of each line. */
function provesRepeatedTotal(rows, {headers, mapping}) {
  const [{cells}] = rows;
  const [total, lineAmount] = [cells.total, cells.lineAmount].map(text =>
    Number(findAmount(text)?.amount),
  );
  const isZohoLayout =
    cells.lineItem &&
    cells.balance &&
    toKeyword(headers[mapping.total]?.name ?? '') === 'total';
  return (
    isZohoLayout ||
    !agreeOn(rows, ['lineAmount']) ||
    total > lineAmount * MAX_TAX_FACTOR + MAX_ROUND_OFF
  );
}

function sumLines(rows) {
  const sumField = field => {
    const texts = _.compact(rows.map(({cells}) => cells[field]));
    const amounts = texts.map(text => parseAmountCell(text, 'Amount').amount);
    return [field, amounts.length > 0 ? sumMoney(amounts) : ''];
  };
  return Object.fromEntries([...AMOUNT_FIELDS, ...TAX_FIELDS].map(sumField));
}

/** Returns the cells of a whole document. `sharedNumbers` is the user's reading of its rows. */
export function mergeRows(group, {layout, sharedNumbers}) {
  if (group.laterRows.length === 0) {
    return group.cells;
  }
  const damaged = _.find(group.laterRows, 'problem');
  if (damaged) {
    throw new RowError(
      `Row ${damaged.row} is part of this invoice, and cannot be read.`,
    );
  }
  const rows = [group, ...group.laterRows];
  const rowNumbers = _.map(_.take(rows, MAX_LISTED_ROWS), 'row');
  const subject = `Rows ${rowNumbers.join(', ')} share the number ${quoteText(group.cells.number)}`;
  if (!agreeOn(rows, IDENTITY_FIELDS)) {
    throw new RowError(
      `${subject} but differ in client, date or status. Give each invoice its own number.`,
    );
  }

  const cells = _.mapValues(
    group.cells,
    (text, field) => rows.find(row => row.cells[field])?.cells[field] ?? '',
  );
  const amountRows = rows.filter(row =>
    AMOUNT_FIELDS.some(field => row.cells[field]),
  );
  const hasEqualAmounts = agreeOn(amountRows, AMOUNT_FIELDS);
  const repeatsAmounts =
    amountRows.length <= 1 ||
    (hasEqualAmounts &&
      (sharedNumbers === 'repeats' || provesRepeatedTotal(amountRows, layout)));
  if (repeatsAmounts) {
    return cells;
  }
  if (sharedNumbers === 'lines') {
    return {...cells, ...sumLines(rows)};
  }
  throw new MissingDefaultError(
    hasEqualAmounts
      ? `${subject} and its amount. They could be equal lines of one invoice, or the invoice repeated.`
      : `${subject} but have different amounts. They could be the lines of one invoice.`,
    'sharedNumbers',
  );
}

/** Returns the outcomes of a document's later rows, given that of its first. */
export const listLaterOutcomes = ({row, cells, laterRows}, {action, message}) =>
  laterRows.map(later =>
    action === 'refused'
      ? {row: later.row, action, message: later.problem ?? message}
      : {
          row: later.row,
          action: 'skipped',
          message: `Is part of ${quoteText(cells.number)}, which starts in row ${row}.`,
        },
  );
