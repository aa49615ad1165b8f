import {listCsvSheets} from '@kaambahi/domain/gst/gstr1/csvSheets';
import {buildGstr1} from '@kaambahi/domain/gst/gstr1/index';
import {summariseGstr1} from '@kaambahi/domain/gst/gstr1/summary';
import {toUploadJson} from '@kaambahi/domain/gst/gstr1/uploadJson';
import {formatPeriod, getReturnFileName} from '@kaambahi/domain/gst/periods';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {zipSync} from 'fflate';
import {buildCsvFile} from '../csv.js';
import {assertRegistered, getFiling} from './periods.js';
import {loadReturnRecords} from './records.js';

const MAX_UPLOAD_BYTES = 5_000_000;

async function loadGstr1(context, period) {
  const organisation = await context.store.organisations.find(context.orgId);
  assertRegistered(organisation);
  const records = await loadReturnRecords(context, period);
  return buildGstr1({...records, gstin: organisation.gstin});
}

export const getGstr1Summary = async (context, {period}) => ({
  ...summariseGstr1(await loadGstr1(context, period)),
  filing: await getFiling(context, period),
});

export async function exportUploadJson(context, {period}) {
  const upload = toUploadJson(await loadGstr1(context, period));
  const bytes = Buffer.from(JSON.stringify(upload));
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new Refusal('return_too_large');
  }
  return {
    name: getReturnFileName(period, 'json'),
    contentType: 'application/json',
    bytes,
  };
}

export async function exportCsvArchive(context, {period}) {
  const sheets = listCsvSheets(await loadGstr1(context, period));
  if (sheets.length === 0) {
    throw new Refusal('return_empty', {period: formatPeriod(period)});
  }
  const files = sheets.map(sheet => [sheet.name, buildCsvFile(sheet).bytes]);
  return {
    name: getReturnFileName(period, 'zip'),
    contentType: 'application/zip',
    bytes: zipSync(Object.fromEntries(files)),
  };
}
