import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {toKeyword} from './cells.js';
import {HEADER_SEARCH_ROW_COUNT} from './limits.js';

const MAX_COLUMN_COUNT = 500;
const MAX_NAME_LENGTH = 100;
const FORMAT_HINT =
  /\(? ?\bdd.?mm.*$|(?<=\p{L})[\s_.-]+(in )?(inr|rs\.?)\s*$/iu;
const SECOND_LINE_KEYWORD =
  /^(|amount|amt|balance|date|no|number|type|rate|value|bydays|days|(in|out)wardsqty|qty)$/;

const isLabel = text => /\p{L}/u.test(text) && !/\d/.test(text);

/** Also drops a unit or a date format, as in `Debit in INR` or `Date (dd/mm/yyyy)`. */
const toColumnKey = name => toKeyword(name.replace(FORMAT_HINT, ''));

/** Maps each field to a column index, or null. Earlier fields and earlier names win. */
function matchColumns(keysByField, keys) {
  const unusedKeys = [...keys];
  return _.mapValues(keysByField, fieldKeys => {
    const key = fieldKeys.find(candidate => unusedKeys.includes(candidate));
    if (!key) {
      return null;
    }
    const index = unusedKeys.indexOf(key);
    unusedKeys[index] = null;
    return index;
  });
}

/** Lists the fields with the column property `flag` for which nothing is mapped. */
export const listUnmappedFields = (columns, mapping, flag) =>
  Object.keys(_.pickBy(columns, flag)).filter(field =>
    [field, ...(columns[field].alternatives ?? [])].every(
      name => mapping[name] === null,
    ),
  );

const truncateCells = (cells = []) =>
  cells.slice(0, MAX_COLUMN_COUNT).map(text => text.slice(0, MAX_NAME_LENGTH));

/** Tally wraps a name such as `Pending Amount` onto a second row. */
const isSecondLine = cells =>
  cells.some(isLabel) &&
  cells.every(text => SECOND_LINE_KEYWORD.test(toKeyword(text)));

function createCandidateBuilder(columns) {
  const keysByField = _.mapValues(columns, ({names}) => names.map(toColumnKey));
  const knownKeys = new Set(Object.values(keysByField).flat());
  const findKnownKey = (...names) =>
    _.uniq(names)
      .map(toColumnKey)
      .find(key => knownKeys.has(key));
  const emptyMapping = _.mapValues(columns, () => null);

  return function buildCandidate(sheet, rowIndex) {
    const firstLine = truncateCells(sheet.rows[rowIndex]);
    const nextLine = truncateCells(sheet.rows[rowIndex + 1]);
    const hasSecondLine =
      firstLine.filter(isLabel).length > _.compact(nextLine).length &&
      isSecondLine(nextLine);
    const names = hasSecondLine
      ? firstLine.map((text, index) => `${text} ${nextLine[index] ?? ''}`)
      : firstLine;
    const keys = names.map((name, index) =>
      findKnownKey(name, firstLine[index]),
    );
    const mapping = keys.some(Boolean)
      ? matchColumns(keysByField, keys)
      : emptyMapping;
    const matchCount = _.reject(Object.values(mapping), _.isNull).length;
    return {
      sheet,
      rowIndex,
      firstDataIndex: rowIndex + (hasSecondLine ? 2 : 1),
      names,
      mapping,
      isComplete:
        matchCount > 0 &&
        listUnmappedFields(columns, mapping, 'isRequired').length === 0,
      // A single match is as likely to be a title such as "Date: 1 April".
      matchCount: matchCount > 1 ? matchCount : 0,
      labelCount: names.filter(isLabel).length,
    };
  };
}

const rankCandidates = candidates =>
  _.orderBy(
    _.filter(candidates, 'labelCount'),
    [
      ({sheet, matchCount}) => !sheet.isHidden && matchCount > 0,
      'matchCount',
      'isComplete',
      ({sheet, firstDataIndex}) => firstDataIndex < sheet.rows.length,
      'labelCount',
    ],
    ['desc', 'desc', 'desc', 'desc', 'desc'],
  );

/** A workbook's rows end at their last filled cell, so the header can be the narrowest. */
function addUnnamedColumns({sheet, names}) {
  const width = sheet.isDelimited
    ? names.length
    : _.max(_.map(sheet.rows, 'length'));
  return _.times(
    Math.min(width, MAX_COLUMN_COUNT),
    index => names[index] ?? '',
  );
}

/**
 * Returns the row of `sheets` that best names `columns`: `{sheet, rowIndex, firstDataIndex,
 * names, mapping, similarSheets}`. The last are the other sheets with the same table.
 */
export function findHeader(sheets, columns) {
  const buildCandidate = createCandidateBuilder(columns);
  const sheetHeaders = _.uniqBy(sheets, 'rows').flatMap(sheet => {
    const rowCount = Math.min(sheet.rows.length, HEADER_SEARCH_ROW_COUNT);
    return _.take(
      rankCandidates(_.times(rowCount, index => buildCandidate(sheet, index))),
    );
  });
  const [header, ...others] = rankCandidates(sheetHeaders);
  if (!header) {
    throw new Refusal('file_has_no_rows');
  }
  const similarHeaders = others.filter(
    ({sheet, isComplete, matchCount, firstDataIndex}) =>
      isComplete &&
      matchCount === header.matchCount &&
      !sheet.isHidden &&
      firstDataIndex < sheet.rows.length,
  );
  return {
    ...header,
    names: addUnnamedColumns(header),
    similarSheets: _.map(similarHeaders, 'sheet'),
  };
}
