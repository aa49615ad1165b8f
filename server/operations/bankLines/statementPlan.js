import {findDuplicates} from '@kaambahi/domain/bank/duplicates';
import _ from 'lodash';
import {listRecords, summariseOutcomes} from '../imports/plan.js';
import {createId} from '../records.js';

const MAX_LISTED_DEPOSIT_COUNT = 10;

const mayBeInAccount = (line, accountSuffix) =>
  accountSuffix === null ||
  line.accountSuffix === null ||
  line.accountSuffix === accountSuffix;

export const listStatementKeys = ({outcomes}) => ({
  dates: _.uniq(_.map(listRecords(outcomes), 'date')),
});

/** Plans the deposits of a statement that are not among `storedLines`. */
export function planStatement(
  context,
  {outcomes, accountSuffix, summary},
  {storedLines},
) {
  const deposits = listRecords(outcomes);
  const duplicates = findDuplicates(
    deposits,
    storedLines.filter(line => mayBeInAccount(line, accountSuffix)),
    new Map(
      _.filter(outcomes, 'firstLineRecord').map(({record, firstLineRecord}) => [
        record,
        firstLineRecord,
      ]),
    ),
  );
  const newDeposits = deposits.filter(deposit => !duplicates.has(deposit));

  const [withdrawals, others] = _.partition(outcomes, 'isWithdrawal');
  const {skipped, refused, problems, rows} = summariseOutcomes(others);
  const report = {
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
  return {
    report,
    records: newDeposits.map(deposit => ({
      ...deposit,
      accountSuffix,
      id: createId(),
    })),
  };
}
