import {reconcileTax} from '@kaambahi/domain/accounting/reconciliation';
import {listCsvSheets} from '@kaambahi/domain/gst/gstr1/csvSheets';
import {selectUploadedSections} from '@kaambahi/domain/gst/gstr1/iff';
import {buildGstr1} from '@kaambahi/domain/gst/gstr1/index';
import {buildGstr3b, toGstr3bSheet} from '@kaambahi/domain/gst/gstr3b';
import {formatMonthSpan} from '@kaambahi/domain/gst/periods';
import {isBusinessRefusal} from '@kaambahi/domain/refusals/index';
import {buildCsvFile} from '../csv.js';
import {buildUploadFile} from '../gstReturns/uploadFile.js';

function tryUploadFile(gstr1) {
  try {
    return {uploadFiles: [buildUploadFile(gstr1)], uploadProblem: null};
  } catch (error) {
    if (!isBusinessRefusal(error)) {
      throw error;
    }
    return {uploadFiles: [], uploadProblem: error.detail};
  }
}

/** Returns the pack's GST `files`, and the `fields` that they add to its summary. */
export function buildReturnFiles(books, returnRecords) {
  const monthGstr1 = buildGstr1({...books, gstin: returnRecords.gstin});
  const gstr1 =
    returnRecords.period.kind === 'quarter'
      ? buildGstr1(returnRecords)
      : monthGstr1;
  const upload = selectUploadedSections(gstr1);
  const {uploadFiles, uploadProblem} = tryUploadFile(upload);
  const sheets = [
    {
      name: `GSTR3B-${formatMonthSpan(gstr1.period)}.csv`,
      ...toGstr3bSheet(buildGstr3b(gstr1)),
    },
    ...listCsvSheets(upload).map(sheet => ({
      ...sheet,
      name: `Offline tool/${sheet.name}`,
    })),
  ];
  return {
    files: [...uploadFiles, ...sheets.map(buildCsvFile)],
    fields: {
      returnPeriod: gstr1.period,
      uploadProblem,
      taxes: reconcileTax(books.vouchers, monthGstr1),
    },
  };
}
