import {countDaysBetween} from '../../calendar.js';
import {formatDate} from '../../dateFormats.js';
import {
  isPositive,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../../money.js';
import {indentBlock, joinSections, keepWithNext} from '../layout/blocks.js';
import {layoutTable} from '../layout/table.js';
import {layoutText} from '../layout/text.js';
import {formatEntryLines} from '../statementEntry.js';
import {CONTENT_WIDTH, INSET, TEXT} from '../theme.js';
import {createAmountColumn} from './amountColumn.js';

const TITLE_GAP = 4;

/** A column of the entries for which `getAmount` is positive. */
function createSideColumn(label, {entries, currency}, getAmount) {
  const total = sumMoney(entries.map(getAmount).filter(isPositive));
  const column = createAmountColumn({label, currency, getAmount, total});
  return {
    ...column,
    getCell: entry =>
      isPositive(getAmount(entry)) ? column.getCell(entry) : '',
  };
}

export function layoutEntries(pdf, statement) {
  const {from, to, openingBalance, closingBalance, entries} = statement;
  const opening = {
    kind: 'opening',
    date: from,
    amount: ZERO,
    balance: openingBalance,
  };
  const columns = [
    {
      title: 'Date',
      getCell: ({date}) => formatDate(date),
      total: formatDate(to),
    },
    {
      title: 'Particulars',
      minWidth: 170,
      getCell: entry => formatEntryLines(entry).join('\n'),
      total: 'Closing balance',
    },
    createSideColumn('Debit', statement, ({amount}) => amount),
    createSideColumn('Credit', statement, ({amount}) =>
      subtractMoney(ZERO, amount),
    ),
    createAmountColumn({
      label: 'Balance',
      currency: statement.currency,
      getAmount: ({balance}) => balance,
      total: closingBalance,
    }),
  ];
  return layoutTable(pdf, {columns, records: [opening, ...entries]});
}

function describeDueStatus({dueDate}, date) {
  const dayCount = countDaysBetween(dueDate, date);
  if (dayCount <= 0) {
    return dayCount === 0 ? 'Due today' : 'Not yet due';
  }
  return `Overdue by ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
}

export function layoutUnpaidInvoices(pdf, {unpaidInvoices, date, currency}) {
  if (unpaidInvoices.length === 0) {
    return [];
  }
  const columns = [
    {title: 'Invoice', getCell: invoice => invoice.number, total: 'Total'},
    {title: 'Date', getCell: invoice => formatDate(invoice.date)},
    {title: 'Due date', getCell: invoice => formatDate(invoice.dueDate)},
    {
      title: 'Status',
      minWidth: 100,
      getCell: invoice => describeDueStatus(invoice, date),
    },
    createAmountColumn({
      label: 'Amount',
      currency,
      getAmount: invoice => invoice.total,
    }),
    createAmountColumn({
      label: 'Unpaid',
      currency,
      getAmount: invoice => invoice.balance,
      total: sumMoneyBy(unpaidInvoices, 'balance'),
    }),
  ];
  const [title] = layoutText(pdf, 'Unpaid invoices', CONTENT_WIDTH, TEXT.name);
  return joinSections(
    [
      [keepWithNext(indentBlock(title, INSET))],
      layoutTable(pdf, {
        columns,
        records: unpaidInvoices,
        variant: 'secondary',
      }),
    ],
    TITLE_GAP,
  );
}
