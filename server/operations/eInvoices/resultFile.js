import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {readSheets} from '../../spreadsheets/sheets.js';
import {isZip, unzipEntries} from '../../spreadsheets/unzip.js';
import {parseResultRow} from './resultRow.js';

const MAX_RESULT_COUNT = 5000;
const SIGNATURE_BYTE_COUNT = 64;
// macOS adds a hidden `._` copy of each file to an archive.
const RESULT_ENTRY_NAME = /(^|\/)[^./][^/]*\.(json|txt|csv|xlsx?)$/i;

const decodeText = bytes => new TextDecoder().decode(bytes);

const isJson = bytes =>
  /^\s*[[{]/.test(decodeText(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));

/** Each object, at any depth, becomes a row of its scalar values. */
function readJsonRows(bytes) {
  const rows = [];
  try {
    JSON.parse(decodeText(bytes), (key, value) => {
      if (_.isPlainObject(value)) {
        rows.push(_.reject(Object.values(value), _.isObject).map(_.toString));
      }
      return value;
    });
  } catch (cause) {
    throw new Refusal('e_invoice_results_unreadable', {}, {cause});
  }
  return rows;
}

const parseRows = rows => _.compact(rows.map(parseResultRow));

// With another delimiter than the file's, no cell is a whole signed QR code.
const chooseDelimiter = candidates =>
  _.maxBy(candidates, ({rows}) => _.filter(parseRows(rows), 'signedQr').length);

const readRows = bytes =>
  isJson(bytes)
    ? readJsonRows(bytes)
    : _.flatMap(readSheets(bytes, chooseDelimiter), 'rows');

/** A workbook is a zip too, but has no entries with these names. */
function listFiles(bytes) {
  const entries = isZip(bytes)
    ? [...unzipEntries(bytes, RESULT_ENTRY_NAME).values()]
    : [];
  return entries.length > 0 ? entries : [bytes];
}

/** Returns `{results}` for the portal's sheet, JSON or zip. It finds them by content, because portals name their columns differently. */
export function readEInvoiceResults({bytes}) {
  // A Buffer arrives from another thread as a Uint8Array.
  const results = parseRows(listFiles(Buffer.from(bytes)).flatMap(readRows));
  if (results.length === 0) {
    throw new Refusal('e_invoice_results_missing');
  }
  if (results.length > MAX_RESULT_COUNT) {
    throw new Refusal('too_many_e_invoice_results', {
      maxCount: MAX_RESULT_COUNT.toLocaleString('en-IN'),
    });
  }
  return {results};
}
