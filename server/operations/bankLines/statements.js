import {findDuplicates} from '@kaambahi/domain/bank/duplicates';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {listRecords, summariseOutcomes} from '../imports/plan.js';
import {recordImport} from '../imports/records.js';
import {createId} from '../records.js';
import {readStatement} from './statementFile.js';

const MAX_LISTED_DEPOSIT_COUNT = 10;

const mayBeInAccount = (line, accountSuffix) =>
  accountSuffix === null ||
  line.accountSuffix === null ||
  line.accountSuffix === accountSuffix;

/** Stores a statement's new deposits. A preview (`dryRun`) makes the same plan. */
export async function importStatement(context, {dryRun, ...input}) {
  const {store, orgId, today} = context;
  const {outcomes, accountSuffix, summary} = readStatement(input, today);
  const deposits = listRecords(outcomes);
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
    await recordImport(context, 'statement', input.file);
    await store.bankLines.insertMany(
      orgId,
      newDeposits.map(deposit => ({...deposit, accountSuffix, id: createId()})),
    );
    announceChange(context, 'bankLines', FINANCE_TEAM);
  }

  const [withdrawals, others] = _.partition(outcomes, 'isWithdrawal');
  const {skipped, refused, problems, rows} = summariseOutcomes(others);
  return {
    created: newDeposits.length,
    updated: 0,
    unchanged: duplicates.size,
    skipped: skipped + withdrawals.length,
    refused,
    withdrawalCount: withdrawals.length,
    problems,
    rows: {skipped: rows.skipped},
    firstDeposits: newDeposits.slice(0, MAX_LISTED_DEPOSIT_COUNT),
    ...summary,
  };
}
