import {HOME_CURRENCY} from '@kaambahi/domain/currencies';
import {
  formatDocumentNumber,
  getNumberPrefix,
} from '@kaambahi/domain/documents/numbering';
import {canContinueAfter} from '@kaambahi/domain/imports/series';
import {findKeepReason} from '@kaambahi/domain/imports/undo';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {toNumberKey} from './values.js';

const MAX_LISTED_COUNT = 200;

// The fields that identify each kind of record to the user.
const SUMMARY_BUILDERS = {
  invoice: ({clientName, number, openingBalance}) => ({
    name: clientName,
    number,
    amount: openingBalance,
  }),
  credit: ({clientName, reference, amount}) => ({
    name: clientName,
    number: reference,
    amount,
  }),
  deposit: ({narration, amount}) => ({name: narration, number: null, amount}),
};

const loadStandingRecords = async (
  {store: {importedRecords}, orgId},
  importId,
) => ({
  invoice: await importedRecords.listInvoices(orgId, importId),
  credit: _.filter(
    await importedRecords.listOpeningMoney(orgId, importId),
    isStanding,
  ),
  deposit: await importedRecords.listDeposits(orgId, importId),
});

const listKept = (records, kind) =>
  records.flatMap(record => {
    const reason = findKeepReason(kind, record);
    return reason
      ? [
          {
            id: record.id,
            kind,
            date: record.date,
            currency: record.currency ?? HOME_CURRENCY,
            reason,
            ...SUMMARY_BUILDERS[kind](record),
          },
        ]
      : [];
  });

/** Lists each unstarted series that opens just after a `forgotten` number, with its earlier opening. */
async function planOpenings({store, orgId}, forgotten) {
  const organisation = await store.organisations.find(orgId);
  const counters = _.reject(
    await store.counters.list(orgId),
    'hasStarted',
  ).filter(({financialYear, nextSequence}) =>
    _.some(forgotten, {financialYear, sequence: nextSequence - 1}),
  );
  const openings = [];
  for (const counter of counters) {
    const {type, financialYear, chosenSequence} = counter;
    const prefix = getNumberPrefix(organisation, type);
    const remembered = _.filter(
      await store.importedNumbers.listByPrefix(orgId, prefix),
      {financialYear},
    );
    const last = _.maxBy(
      _.differenceBy(remembered, forgotten, 'number').filter(canContinueAfter),
      'sequence',
    );
    const sequence = Math.max(chosenSequence ?? 1, (last?.sequence ?? 0) + 1);
    if (sequence < counter.nextSequence) {
      openings.push({type, prefix, financialYear, sequence});
    }
  }
  return openings;
}

const summariseRecords = (records, amountField) => ({
  count: records.length,
  amount: sumMoneyBy(records, amountField),
});

/**
 * Decides what undoing an import would do now. The plan has the `untouched` records by kind, the
 * `keptNumbers` that the import goes on remembering, the series' `openings` and the user's `report`.
 */
export async function planUndo(context, importId) {
  const {store, orgId} = context;
  const recordsByKind = await loadStandingRecords(context, importId);
  const untouched = _.mapValues(recordsByKind, (records, kind) =>
    records.filter(record => !findKeepReason(kind, record)),
  );
  const kept = _.flatMap(recordsByKind, listKept);

  const keptNumbers = new Set(
    _.compact(_.map(kept, 'number')).map(toNumberKey),
  );
  const numbers = await store.importedNumbers.listByImport(orgId, importId);
  const released = numbers.filter(({number}) => !keptNumbers.has(number));
  const forgotten = _.reject(released, 'isShared');
  const openings = await planOpenings(context, forgotten);
  return {
    untouched,
    keptNumbers: [...keptNumbers],
    openings,
    report: {
      hasChanges: released.length > 0 || !_.every(untouched, _.isEmpty),
      invoices: summariseRecords(untouched.invoice, 'balanceInr'),
      credits: summariseRecords(untouched.credit, 'receivedInr'),
      deposits: summariseRecords(untouched.deposit, 'amount'),
      forgottenNumberCount: forgotten.length,
      sharedNumberCount: released.length - forgotten.length,
      nextNumbers: _.filter(openings, {type: 'invoice'})
        .map(formatDocumentNumber)
        .sort(),
      keptCount: kept.length,
      kept: _.take(kept, MAX_LISTED_COUNT),
    },
  };
}
