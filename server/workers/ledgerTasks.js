import {explainDeposits} from '@kaambahi/domain/bank/matching/index';
import {listLedgerEntries} from '@kaambahi/domain/ledger/entries';
import {buildStatement} from '@kaambahi/domain/statements';

/** Each of `entries` is a deposit's `[id, suggestions]`. */
export const matchDeposits = ({deposits, ...records}) => ({
  entries: [...explainDeposits(deposits, records)],
});

export const calculateStatement = ({rows, period}) =>
  buildStatement(listLedgerEntries(rows), period);
