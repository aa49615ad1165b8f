import _ from 'lodash';
import {ENTRY_KINDS} from './ledger/entries.js';
import {addMoney, isZero, sumMoneyBy} from './money.js';
import {addFields} from './objects.js';

const ALWAYS_TOTALLED_KINDS = ['invoice', 'payment'];

/**
 * Builds a statement from a client's ledger entries. Those before `from` make the
 * opening balance. A negative balance is owed to the client.
 */
export function buildStatement(ledgerEntries, {from, to}) {
  const [earlierEntries, periodEntries] = _.partition(
    ledgerEntries.filter(entry => entry.date <= to),
    entry => entry.date < from,
  );
  const openingBalance = sumMoneyBy(earlierEntries, 'amount');
  let balance = openingBalance;
  const entries = periodEntries.map(entry => {
    balance = addMoney(balance, entry.amount);
    return addFields(entry, {balance});
  });
  const totals = Object.fromEntries(
    ENTRY_KINDS.map(kind => [
      kind,
      sumMoneyBy(_.filter(entries, {kind}), 'amount'),
    ]),
  );
  return {openingBalance, entries, totals, closingBalance: balance};
}

/** Lists the `[kind, amount]` totals that a summary shows. */
export const listShownTotals = ({totals}) =>
  Object.entries(totals).filter(
    ([kind, amount]) => ALWAYS_TOTALLED_KINDS.includes(kind) || !isZero(amount),
  );
