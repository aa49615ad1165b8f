import _ from 'lodash';
import {toKeyword} from './cells.js';
import {listUnmappedFields} from './header.js';
import {isGarbled} from './rowProblems.js';
import {cleanCell} from './rows.js';

const SAMPLE_ROW_COUNT = 20;
const MAX_SAMPLE_LENGTH = 60;
// Columns that exports commonly have, and that no import needs.
const IGNORED_KEYWORD =
  /^((s|sl|sr|serial)?(n|no|number)?|notes?|remarks?|description)$|balance|creditlimit/;

const formatSample = (text = '') =>
  isGarbled(text)
    ? ''
    : _.truncate(cleanCell(text), {length: MAX_SAMPLE_LENGTH});

function buildHeaders(names, rows) {
  const sampleRows = _.take(_.reject(rows, 'skipReason'), SAMPLE_ROW_COUNT);
  return names.map((name, index) => ({
    index,
    name: formatSample(name),
    sample:
      sampleRows.map(({texts}) => formatSample(texts[index])).find(Boolean) ??
      '',
  }));
}

/** True if no unknown column could hold a field that such files usually have. */
function areColumnsRecognised(headers, mapping, columns) {
  const mappedIndexes = Object.values(mapping);
  const isKnown = ({index, name, sample}) =>
    mappedIndexes.includes(index) ||
    !sample ||
    IGNORED_KEYWORD.test(toKeyword(name));
  return (
    headers.every(isKnown) ||
    listUnmappedFields(columns, mapping, 'isExpected').length === 0
  );
}

/** Returns what a report says about the file's sheets and columns. */
export function buildLayout({sheets, header, rows, mapping}, columns) {
  const headers = buildHeaders(header.names, rows);
  const missingFields = listUnmappedFields(columns, mapping, 'isRequired');
  const getName = ({name}) => formatSample(name);
  return {
    sheetNames: sheets.map(getName),
    sheet: sheets.indexOf(header.sheet),
    similarSheetNames: header.similarSheets.map(getName),
    headerRow: header.rowIndex + 1,
    rowCount: rows.length,
    headers,
    mapping,
    missingFields,
    isRecognised:
      missingFields.length === 0 &&
      header.similarSheets.length === 0 &&
      areColumnsRecognised(headers, mapping, columns),
  };
}
