import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {findHeader} from './header.js';
import {buildLayout} from './layout.js';
import {assertRowCount, MAX_ROW_COUNT} from './limits.js';
import {listFilledRows, mapRows} from './rows.js';
import {readSheets} from './sheets.js';

function assertValidOverrides(header, overrides) {
  const isValid = Object.entries(overrides).every(
    ([field, index]) =>
      Object.hasOwn(header.mapping, field) &&
      (index === null || index < header.names.length),
  );
  if (!isValid) {
    throw new Refusal('invalid_mapping');
  }
}

function selectSheets(sheets, sheetIndex) {
  if (sheetIndex >= sheets.length) {
    throw new Refusal('invalid_mapping');
  }
  return sheetIndex === undefined ? sheets : [sheets[sheetIndex]];
}

/**
 * Reads an uploaded spreadsheet into `{layout, titleRows, rows}`. It is a pure function, and
 * its result can be cloned between threads.
 *
 * `columns` maps each field to `{names, isRequired?, isExpected?, isAmount?, alternatives?}`.
 * `correctMapping(mapping, names, rows)` may revise what the names suggest from the rows'
 * figures. The input's `mapping` and `sheet` override both. A `columns_missing` refusal
 * carries the layout in its params.
 */
export function readTable(
  {file, mapping: overrides = {}, sheet},
  columns,
  correctMapping = _.identity,
) {
  const sheets = readSheets(
    file.bytes,
    candidates => findHeader(candidates, columns).sheet,
  );
  const header = findHeader(selectSheets(sheets, sheet), columns);
  const rows = listFilledRows(header);
  const dataRows = _.reject(rows, 'skipReason');
  assertRowCount(dataRows.length, MAX_ROW_COUNT);
  if (dataRows.length === 0) {
    throw new Refusal('file_has_no_rows');
  }

  assertValidOverrides(header, overrides);
  const mapping = {
    ...correctMapping(
      {...header.mapping, ...overrides},
      header.names,
      dataRows,
    ),
    ...overrides,
  };
  const layout = buildLayout({sheets, header, rows, mapping}, columns);
  if (layout.missingFields.length > 0) {
    const labels = layout.missingFields.map(field => columns[field].names[0]);
    throw new Refusal('columns_missing', {labels: labels.join(', '), layout});
  }
  return {
    layout,
    titleRows: header.sheet.rows.slice(0, header.rowIndex),
    rows: mapRows(header, rows, mapping, columns),
  };
}
