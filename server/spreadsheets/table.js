import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {findHeader, listMissingFields} from './header.js';
import {assertRowCount, MAX_ROW_COUNT} from './limits.js';
import {isGarbled} from './rowProblems.js';
import {cleanCell, listDataRows, mapRows} from './rows.js';
import {readSheets} from './sheets.js';

const SAMPLE_ROW_COUNT = 20;
const MAX_SAMPLE_LENGTH = 60;

const formatSample = (text = '') =>
  isGarbled(text)
    ? ''
    : _.truncate(cleanCell(text), {length: MAX_SAMPLE_LENGTH});

const describeHeaders = (names, dataRows) =>
  names.map((name, index) => ({
    index,
    name: formatSample(name),
    sample:
      dataRows
        .slice(0, SAMPLE_ROW_COUNT)
        .map(({texts}) => formatSample(texts[index]))
        .find(Boolean) ?? '',
  }));

function applyMapping(header, overrides = {}) {
  const isValid = Object.entries(overrides).every(
    ([field, index]) =>
      Object.hasOwn(header.mapping, field) &&
      (index === null || index < header.names.length),
  );
  if (!isValid) {
    throw new Refusal('invalid_mapping');
  }
  return {...header.mapping, ...overrides};
}

function selectSheets(sheets, sheetIndex) {
  if (sheetIndex >= sheets.length) {
    throw new Refusal('invalid_mapping');
  }
  return sheetIndex === undefined ? sheets : [sheets[sheetIndex]];
}

/**
 * Reads an uploaded spreadsheet into `{layout, titleRows, rows}`. `columns` maps each
 * field to `{names, isRequired?, alternatives?}`; `mapping` and `sheet` override
 * what is recognised. A `columns_missing` refusal carries the layout in its params.
 */
export function readTable({file, mapping: overrides, sheet}, columns) {
  const sheets = readSheets(
    file.bytes,
    candidates => findHeader(candidates, columns).sheet,
  );
  const header = findHeader(selectSheets(sheets, sheet), columns);
  const dataRows = listDataRows(header);
  assertRowCount(dataRows.length, MAX_ROW_COUNT);
  if (dataRows.length === 0) {
    throw new Refusal('file_has_no_rows');
  }

  const mapping = applyMapping(header, overrides);
  const missingFields = listMissingFields(columns, mapping);
  const layout = {
    sheetNames: sheets.map(({name}) => formatSample(name)),
    sheet: sheets.indexOf(header.sheet),
    headerRow: header.rowIndex + 1,
    rowCount: dataRows.length,
    headers: describeHeaders(header.names, dataRows),
    mapping,
    missingFields,
  };
  if (missingFields.length > 0) {
    const labels = missingFields.map(field => columns[field].names[0]);
    throw new Refusal('columns_missing', {labels: labels.join(', '), layout});
  }
  return {
    layout,
    titleRows: header.sheet.rows.slice(0, header.rowIndex),
    rows: mapRows(header, dataRows, mapping, columns),
  };
}
