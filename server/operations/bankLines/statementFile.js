import {isZero, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {quoteText, RowError} from '../../spreadsheets/cells.js';
import {createDateParser} from '../../spreadsheets/dates.js';
import {readTable} from '../../spreadsheets/table.js';
import {compareTotals} from '../../spreadsheets/totals.js';
import {listRecords, planRow, skipRow} from '../imports/plan.js';
import {STATEMENT_COLUMNS} from './columns.js';
import {checkRunningBalance} from './runningBalance.js';
import {
  assertBalanceReadable,
  createMovementReader,
  readBalance,
  WITHDRAWAL,
} from './statementAmounts.js';
import {correctStatementMapping} from './statementMapping.js';
import {
  findAccountSuffix,
  findAnchors,
  listDepositTotals,
} from './statementNotes.js';
import {
  isTransactionRow,
  readDeposit,
  skipIfUnsettled,
} from './statementRow.js';
import {joinWrappedRows} from './wrappedRows.js';

/** Returns null where `readValue` throws RowError, which the row's outcome reports later. */
function readOrNull(readValue) {
  try {
    return readValue();
  } catch (error) {
    if (error instanceof RowError) {
      return null;
    }
    throw error;
  }
}

const buildEntry = ({row, cells, problem}, {parseDate, readMovement}) => ({
  row,
  date: readOrNull(() => parseDate(cells.date, 'Date')),
  narration: cells.narration,
  balance: problem ? null : readBalance(cells),
  ...(problem ? null : readOrNull(() => readMovement(cells))),
});

function planTransaction(
  {cells, firstLineCells},
  {amount, direction},
  options,
) {
  if (amount && isZero(amount)) {
    return skipRow('Its amount is zero.');
  }
  if (direction === WITHDRAWAL) {
    return {action: 'skipped', isWithdrawal: true};
  }
  if (!amount) {
    throw new RowError(
      'The running balance shows that deposits are in another column. Match that column too.',
    );
  }
  if (!direction) {
    throw new RowError(
      cells.side
        ? `${quoteText(cells.side)} does not say whether this is a deposit. Write CR or DR.`
        : 'Neither this row nor the running balance says whether this is a deposit. Write Cr or Dr after the amount.',
    );
  }
  return {
    action: 'created',
    record: readDeposit(cells, amount, options),
    ...(firstLineCells && {
      firstLineRecord: readDeposit(firstLineCells, amount, options),
    }),
  };
}

function getPeriod(entries, today) {
  const dates = _.map(entries, 'date').filter(date => date && date <= today);
  return dates.length > 0 ? {from: _.min(dates), to: _.max(dates)} : null;
}

/**
 * Reads a statement into an outcome for each row, and the results of the file's own checks.
 * Like readTable, it is a pure function.
 */
export function readStatement(input, today) {
  const {layout, titleRows, rows} = readTable(
    input,
    STATEMENT_COLUMNS,
    correctStatementMapping,
  );
  const [transactionRows, otherRows] = _.partition(
    joinWrappedRows(rows.map(skipIfUnsettled), layout.mapping),
    isTransactionRow,
  );
  const notes = [
    ...titleRows.map((texts, index) => ({row: index + 1, texts})),
    ...otherRows,
  ];
  const cellsList = _.map(transactionRows, 'cells');
  const parseDate = createDateParser(_.map(cellsList, 'date'));
  const readMovement = createMovementReader(cellsList, layout.mapping);
  const entries = transactionRows.map(row =>
    buildEntry(row, {parseDate, readMovement}),
  );
  const {directions, balanceCheck} = checkRunningBalance(
    entries,
    findAnchors(notes),
    input.overdraft,
  );

  const outcomes = transactionRows.map((row, index) =>
    planRow(row, ({cells}) => {
      const movement = {...readMovement(cells), direction: directions[index]};
      if (!balanceCheck) {
        assertBalanceReadable(cells);
      }
      return planTransaction(row, movement, {parseDate, today});
    }),
  );
  const noteOutcomes = otherRows.map(({row, skipReason}) => ({
    row,
    ...skipRow(skipReason ?? 'Is a note or a balance, not a transaction.'),
  }));
  const depositTotal = sumMoneyBy(listRecords(outcomes), 'amount');
  return {
    outcomes: _.sortBy([...outcomes, ...noteOutcomes], 'row'),
    accountSuffix: findAccountSuffix(titleRows),
    summary: {
      depositTotal,
      period: getPeriod(entries, today),
      balanceCheck,
      totalCheck: compareTotals(
        listDepositTotals(notes, balanceCheck?.isReversed ? 'debit' : 'credit'),
        [depositTotal],
      ),
      layout,
    },
  };
}
