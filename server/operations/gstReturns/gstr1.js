import {listMonthRevisions} from '@kaambahi/domain/gst/gstr1/revisions';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {getFiling, getLastExport} from './periods.js';
import {loadReturnRecords} from './records.js';
import {runReturnTask} from './tasks.js';

export async function getGstr1Summary(context, query) {
  const records = await loadReturnRecords(context, query.period);
  const {period} = records;
  const summary = await runReturnTask(context, 'summariseReturn', records);
  const filing = await getFiling(context, period);
  return {
    ...summary,
    openingUses: await context.store.importedRecords.listOpeningUses(
      context.orgId,
      period,
    ),
    filing,
    lastExport: await getLastExport(context, records, filing.filedMonths),
  };
}

/** Stores the revisions of the `records` that a file was built from, for Mark filed to compare. */
export const recordExport = (context, records) =>
  runInTransaction(context, async transaction => {
    const {store, orgId, now} = transaction;
    for (const revision of listMonthRevisions(records)) {
      await store.gstReturns.saveExportedMonth(orgId, {
        ...revision,
        exportedAt: now,
      });
    }
    announceChange(transaction, 'gstReturns', FINANCE_TEAM);
  });

async function exportReturnFile(context, period, taskName) {
  const records = await loadReturnRecords(context, period);
  const file = await runReturnTask(context, taskName, records);
  await recordExport(context, records);
  return file;
}

export const exportUploadJson = (context, {period}) =>
  exportReturnFile(context, period, 'buildUploadJson');

export const exportCsvArchive = (context, {period}) =>
  exportReturnFile(context, period, 'buildCsvArchive');
