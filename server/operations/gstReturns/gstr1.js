import {listCsvSheets} from '@kaambahi/domain/gst/gstr1/csvSheets';
import {selectUploadedSections} from '@kaambahi/domain/gst/gstr1/iff';
import {buildGstr1} from '@kaambahi/domain/gst/gstr1/index';
import {listMonthRevisions} from '@kaambahi/domain/gst/gstr1/revisions';
import {summariseGstr1} from '@kaambahi/domain/gst/gstr1/summary';
import {buildGstr3b} from '@kaambahi/domain/gst/gstr3b';
import {formatPeriod, getReturnFileName} from '@kaambahi/domain/gst/periods';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {zipSync} from 'fflate';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {buildCsvFile} from '../csv.js';
import {getFiling, getLastExport} from './periods.js';
import {loadReturnRecords} from './records.js';
import {buildUploadFile} from './uploadFile.js';

export async function getGstr1Summary(context, query) {
  const records = await loadReturnRecords(context, query.period);
  const {period} = records;
  const gstr1 = buildGstr1(records);
  const filing = await getFiling(context, period);
  return {
    ...summariseGstr1(selectUploadedSections(gstr1)),
    gstr3b: buildGstr3b(gstr1),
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

export async function exportUploadJson(context, {period}) {
  const records = await loadReturnRecords(context, period);
  const file = buildUploadFile(selectUploadedSections(buildGstr1(records)));
  await recordExport(context, records);
  return file;
}

export async function exportCsvArchive(context, {period}) {
  const records = await loadReturnRecords(context, period);
  const sheets = listCsvSheets(selectUploadedSections(buildGstr1(records)));
  if (sheets.length === 0) {
    throw new Refusal('return_empty', {period: formatPeriod(records.period)});
  }
  const files = sheets.map(sheet => [sheet.name, buildCsvFile(sheet).bytes]);
  await recordExport(context, records);
  return {
    name: getReturnFileName(records.period, 'zip'),
    contentType: 'application/zip',
    bytes: zipSync(Object.fromEntries(files)),
  };
}
