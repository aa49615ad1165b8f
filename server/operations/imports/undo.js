import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {ZERO} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {requireRecord} from '../records.js';
import {recordBatchHistory} from './history.js';
import {INVOICE_IMPORT_RESOURCES} from './invoices.js';
import {planUndo} from './undoPlan.js';

const BATCH_SIZE = 500;
const UNDO_REASON = 'Import undone';
const RESOURCES_BY_KIND = {
  invoices: INVOICE_IMPORT_RESOURCES,
  statement: ['bankLines'],
};

const findImport = async ({store, orgId}, id) =>
  requireRecord(await store.importedFiles.find(orgId, id));

/** Its `undo` says what undoing it would do now. */
export async function getImport(context, {id}) {
  const record = await findImport(context, id);
  return {...record, undo: (await planUndo(context, id)).report};
}

async function cancelInvoices(context, invoices) {
  await context.store.importedRecords.cancelInvoices(
    context.orgId,
    _.map(invoices, 'id'),
  );
  await recordBatchHistory(context, invoices, 'cancelled', () => ({
    reason: UNDO_REASON,
  }));
}

/** Unused opening money is in no return, so its void takes effect on its own date. */
async function voidOpeningMoney(context, receipts) {
  for (const receipt of receipts) {
    await context.store.receipts.updateState({
      ...receipt,
      unapplied: ZERO,
      unappliedInr: ZERO,
      voidedAt: context.now,
      voidDate: receipt.date,
      voidReason: UNDO_REASON,
    });
  }
  await recordBatchHistory(context, receipts, 'receipt_voided', ({amount}) => ({
    amount,
    reason: UNDO_REASON,
  }));
}

const removeDeposits = ({store, orgId}, deposits) =>
  store.importedRecords.removeDeposits(orgId, _.map(deposits, 'id'));

const UNDO_STEPS = {
  invoice: cancelInvoices,
  credit: voidOpeningMoney,
  deposit: removeDeposits,
};

async function savePlan(context, importId, {untouched, keptNumbers, openings}) {
  const {store, orgId} = context;
  for (const [kind, undoRecords] of Object.entries(UNDO_STEPS)) {
    for (const records of _.chunk(untouched[kind], BATCH_SIZE)) {
      await undoRecords(context, records);
    }
  }
  await store.importedNumbers.removeByImport(orgId, importId, keptNumbers);
  for (const {type, financialYear, sequence} of openings) {
    await store.counters.saveNextSequence({
      orgId,
      type,
      financialYear,
      nextSequence: sequence,
    });
  }
}

/** Undoes what nothing has touched since. The result's `undo` says what was done. */
export async function undoImport(context, {id}) {
  const {store, orgId, now} = context;
  // Excludes imports, Issue and every ledger write. A lock for each client could exhaust the lock table.
  const organisation = await store.organisations.lock(orgId);
  const record = await findImport(context, id);
  const {report, ...plan} = await planUndo(context, id);
  if (!report.hasChanges) {
    throw new Refusal('nothing_to_undo');
  }
  const {invoice: invoices, credit: credits} = plan.untouched;
  for (const {date} of _.sortBy([...invoices, ...credits], 'date')) {
    assertDateOpen(organisation, date);
  }

  await savePlan(context, id, plan);
  const undone = {...record, undoneAt: now, keptCount: report.keptCount};
  await store.importedFiles.saveUndo(undone);
  await recordHistory(
    context,
    id,
    'import_undone',
    _.pick(report, ['invoices', 'credits', 'deposits', 'keptCount']),
  );
  for (const resource of RESOURCES_BY_KIND[record.kind]) {
    announceChange(context, resource, FINANCE_TEAM);
  }
  return {...undone, undo: report};
}
