import {Refusal} from '@kaambahi/domain/refusals/index';
import Papa from 'papaparse';
import {
  assertRowCount,
  HEADER_SEARCH_ROW_COUNT,
  MAX_RAW_ROW_COUNT,
} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINE_LENGTH = 100_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');

/**
 * Returns one sheet. Title rows and grouped amounts mislead Papa's own choice of
 * delimiter, so `chooseCandidate` picks among the leading rows as each one splits them.
 */
export function readCsvSheet(content, chooseCandidate) {
  const text = content.replace(/\r\n?/g, '\n').trimEnd();
  if (OVERLONG_LINE.test(text)) {
    throw new Refusal('row_too_long', {
      maxLength: MAX_LINE_LENGTH.toLocaleString('en-IN'),
    });
  }
  const parseRows = (delimiter, rowCount) =>
    Papa.parse(text, {delimiter, newline: '\n', preview: rowCount});
  const {delimiter} = chooseCandidate(
    DELIMITERS.map(candidate => ({
      delimiter: candidate,
      rows: parseRows(candidate, HEADER_SEARCH_ROW_COUNT).data,
    })),
  );
  const {data, errors} = parseRows(delimiter, MAX_RAW_ROW_COUNT + 1);
  assertRowCount(data.length, MAX_RAW_ROW_COUNT);
  return {
    name: 'CSV',
    rows: data,
    isDelimited: true,
    misquotedRowIndexes: new Set(errors.map(error => error.row)),
  };
}
