import {findDuplicates} from '@kaambahi/domain/bank/duplicates';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {createDateParser} from '../../spreadsheets/dates.js';
import {readTable} from '../../spreadsheets/table.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {listRecords, planRows, summariseOutcomes} from '../imports/plan.js';
import {createId} from '../records.js';
import {findAccountSuffix} from './account.js';
import {STATEMENT_COLUMNS} from './columns.js';
import {isTransactionRow, readDeposit} from './statementRow.js';

const MAX_LISTED_DEPOSIT_COUNT = 10;

function readOutcomes({layout: {mapping}, rows}, today) {
  const transactionRows = rows.filter(isTransactionRow);
  const parseDate = createDateParser(_.map(transactionRows, 'cells.date'));
  return planRows(transactionRows, ({cells}) => {
    const record = readDeposit(cells, {mapping, parseDate, today});
    return {action: record ? 'created' : 'skipped', record};
  });
}

const mayBeInAccount = (line, accountSuffix) =>
  accountSuffix === null ||
  line.accountSuffix === null ||
  line.accountSuffix === accountSuffix;

/** Stores a statement's new deposits. A preview (`dryRun`) makes the same plan. */
export async function importStatement(context, {dryRun, ...input}) {
  const {store, orgId, today} = context;
  const table = readTable(input, STATEMENT_COLUMNS);
  const outcomes = await readOutcomes(table, today);
  const deposits = listRecords(outcomes);
  const accountSuffix = findAccountSuffix(table.titleRows);
  const dates = _.uniq(_.map(deposits, 'date'));

  if (!dryRun) {
    // Two overlapping statements must not both find a deposit missing.
    await store.organisations.lock(orgId);
  }
  const storedLines = await store.bankLines.listOnDates(orgId, dates);
  const duplicates = findDuplicates(
    deposits,
    storedLines.filter(line => mayBeInAccount(line, accountSuffix)),
  );
  const newDeposits = deposits.filter(deposit => !duplicates.has(deposit));
  if (!dryRun) {
    await store.bankLines.insertMany(
      orgId,
      newDeposits.map(deposit => ({...deposit, accountSuffix, id: createId()})),
    );
    announceChange(context, 'bankLines', FINANCE_TEAM);
  }

  return {
    created: newDeposits.length,
    unchanged: duplicates.size,
    ..._.pick(summariseOutcomes(outcomes), ['skipped', 'refused', 'problems']),
    depositTotal: sumMoneyBy(deposits, 'amount'),
    firstDeposits: newDeposits.slice(0, MAX_LISTED_DEPOSIT_COUNT),
    layout: table.layout,
  };
}
