import {listCsvSheets} from '@kaambahi/domain/gst/gstr1/csvSheets';
import {selectUploadedSections} from '@kaambahi/domain/gst/gstr1/iff';
import {
  buildGstr1,
  splitReturnDocuments,
} from '@kaambahi/domain/gst/gstr1/index';
import {listProblems, summariseGstr1} from '@kaambahi/domain/gst/gstr1/summary';
import {buildGstr3b, toGstr3bJson} from '@kaambahi/domain/gst/gstr3b';
import {formatPeriod, getReturnFileName} from '@kaambahi/domain/gst/periods';
import {isCodeNotice} from '@kaambahi/domain/gst/problems';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {zipSync} from 'fflate';
import _ from 'lodash';
import {buildCsvFile} from '../operations/csv.js';
import {buildUploadFile} from '../operations/gstReturns/uploadFile.js';

export function summariseReturn(records) {
  const gstr1 = buildGstr1(records);
  return {
    ...summariseGstr1(selectUploadedSections(gstr1)),
    gstr3b: buildGstr3b(gstr1),
  };
}

export function countProblems(records) {
  const problems = listProblems({...records, ...splitReturnDocuments(records)});
  return {problemCount: _.sumBy(_.reject(problems, isCodeNotice), 'count')};
}

export const buildGstr3bJson = records =>
  toGstr3bJson(buildGstr3b(buildGstr1(records)));

export const buildUploadJson = records =>
  buildUploadFile(selectUploadedSections(buildGstr1(records)));

export function buildCsvArchive(records) {
  const sheets = listCsvSheets(selectUploadedSections(buildGstr1(records)));
  if (sheets.length === 0) {
    throw new Refusal('return_empty', {period: formatPeriod(records.period)});
  }
  const files = sheets.map(sheet => [sheet.name, buildCsvFile(sheet).bytes]);
  return {
    name: getReturnFileName(records.period, 'zip'),
    contentType: 'application/zip',
    bytes: zipSync(Object.fromEntries(files)),
  };
}
