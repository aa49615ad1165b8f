import {MAX_UPLOAD_BYTES, MEGABYTE} from '@kaambahi/domain/limits';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {Unzip, UnzipInflate, zipSync} from 'fflate';
import _ from 'lodash';
import readExcelFile from 'read-excel-file/universal';
import {assertRowCount, MAX_RAW_ROW_COUNT} from './limits.js';

// DEFLATE expands at most 1,032 times, so one chunk overshoots the limit by about 4 MB.
const CHUNK_BYTES = 4096;
const MAX_CELL_COUNT = 5_000_000;
const EXCEL_PRECISION = 15;
const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]+)/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*[^<>/]>/g;
const CELL_ADDRESS = /\br=["']([A-Z]+)(\d+)/;

/** Counts the bytes as they inflate, because the sizes that an archive declares can be wrong. */
function unzipWithinLimit(bytes) {
  const chunksByName = new Map();
  let byteCount = 0;
  const unzip = new Unzip(entry => {
    const chunks = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    if (byteCount > MAX_UPLOAD_BYTES) {
      throw new Refusal('workbook_too_large', {
        megabytes: MAX_UPLOAD_BYTES / MEGABYTE,
      });
    }
  }
  return _.mapValues(Object.fromEntries(chunksByName), chunks =>
    Buffer.concat(chunks),
  );
}

const parseColumnNumber = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** read-excel-file fills every gap, so one distant cell would allocate the whole grid. */
function countGridCells(xml) {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, row] of xml.matchAll(ROW_TAG)) {
    lastRow = Math.max(lastRow, Number(row) || 0);
  }
  for (const [tag] of xml.matchAll(FILLED_CELL_TAG)) {
    const [, letters = '', row = 0] = CELL_ADDRESS.exec(tag) ?? [];
    lastFilledRow = Math.max(lastFilledRow, Number(row));
    lastFilledColumn = Math.max(lastFilledColumn, parseColumnNumber(letters));
  }
  assertRowCount(lastFilledRow, MAX_RAW_ROW_COUNT);
  return lastRow + lastFilledRow * lastFilledColumn;
}

function formatCell(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  // Drops binary noise such as 1180.0000000000002, as Excel's display does.
  return typeof value === 'number'
    ? String(Number(value.toPrecision(EXCEL_PRECISION)))
    : String(value ?? '');
}

async function readWorkbook(bytes) {
  const entries = unzipWithinLimit(bytes);
  const cellCount = _.sumBy(Object.values(entries), entry =>
    countGridCells(entry.toString()),
  );
  if (cellCount > MAX_CELL_COUNT) {
    throw new Refusal('workbook_too_wide', {
      maxCount: MAX_CELL_COUNT.toLocaleString('en-IN'),
    });
  }
  // Repacked so that the reader sees exactly the entries that were measured.
  return readExcelFile(zipSync(entries, {level: 0}));
}

/** Returns every sheet, with each cell as text. */
export async function readXlsxSheets(bytes) {
  const sheets = await readWorkbook(bytes).catch(cause => {
    throw cause instanceof Refusal
      ? cause
      : new Refusal('unreadable_workbook', {}, {cause});
  });
  return sheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data.map(row => row.map(formatCell)),
    misquotedRowIndexes: new Set(),
  }));
}
