import {utils, write} from '@e965/xlsx';
import {strToU8, zipSync} from 'fflate';
import _ from 'lodash';
import Papa from 'papaparse';

const DAY_MS = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const MAIN_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const buildCsv = (rows, options) =>
  Buffer.from(Papa.unparse(rows, options));

const formatColumn = index =>
  (index >= 26 ? formatColumn(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

function buildCell(value, address) {
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${(value - EXCEL_EPOCH) / DAY_MS}</v></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${address}"><v>${value}</v></c>`;
  }
  return value
    ? `<c r="${address}" t="inlineStr"><is><t>${_.escape(value)}</t></is></c>`
    : '';
}

function buildSheet(rows) {
  const rowTags = rows.map((cells, rowIndex) => {
    const cellTags = cells.map((value, index) =>
      buildCell(value, `${formatColumn(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowTags.join('')}</sheetData></worksheet>`;
}

/** `rowsBySheet` maps sheet names to rows of strings, numbers and Dates. Arrays may be sparse. */
export function buildXlsx(rowsBySheet) {
  const names = Object.keys(rowsBySheet);
  const sheetTags = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipTags = names.map(
    (name, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  names.forEach((name, index) => {
    files[`xl/worksheets/sheet${index}.xml`] = buildSheet(rowsBySheet[name]);
  });
  return Buffer.from(zipSync(_.mapValues(files, xml => strToU8(xml))));
}

/** A number cell with a number format, for buildWorkbook. */
export const buildFormattedCell = (value, formatCode) => ({
  t: 'n',
  v: value,
  z: formatCode,
});

/** Writes one sheet with SheetJS. `bookType` is `xlsx`, `xls` or `xlml`. */
export function buildWorkbook(rows, {bookType = 'xlsx', date1904} = {}) {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows), 'Report');
  workbook.Workbook = {WBProps: {date1904}};
  return write(workbook, {type: 'buffer', bookType, bookSST: true});
}

export function buildHtmlTable(rows) {
  const rowTags = rows.map(
    cells =>
      `<tr>${cells.map(text => `<td>${_.escape(text)}</td>`).join('')}</tr>`,
  );
  return Buffer.from(`<html><table>${rowTags.join('\n')}</table></html>`);
}
