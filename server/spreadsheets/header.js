import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {toKeyword} from './cells.js';
import {HEADER_SEARCH_ROW_COUNT} from './limits.js';

const MAX_COLUMN_COUNT = 500;

const isLabel = text => /\p{L}/u.test(text) && !/\d/.test(text);

/** Maps each field to a column index, or null. Earlier fields and earlier names win. */
function matchColumns(columns, names) {
  const keywords = names.map(toKeyword);
  const usedIndexes = new Set();
  return _.mapValues(columns, column => {
    const index = column.names
      .map(name => keywords.indexOf(toKeyword(name)))
      .find(candidate => candidate >= 0 && !usedIndexes.has(candidate));
    usedIndexes.add(index);
    return index ?? null;
  });
}

export const listMissingFields = (columns, mapping) =>
  Object.keys(columns).filter(field => {
    const {isRequired, alternatives = []} = columns[field];
    return (
      isRequired &&
      [field, ...alternatives].every(name => mapping[name] === null)
    );
  });

function describeCandidate(columns, sheet, cells, rowIndex) {
  const names = cells.slice(0, MAX_COLUMN_COUNT);
  const mapping = matchColumns(columns, names);
  const matchCount = _.reject(Object.values(mapping), _.isNull).length;
  return {
    sheet,
    rowIndex,
    names,
    mapping,
    isComplete: listMissingFields(columns, mapping).length === 0,
    // A single match is as likely to be a title such as "Date: 1 April".
    matchCount: matchCount > 1 ? matchCount : 0,
    labelCount: names.filter(isLabel).length,
  };
}

/** Returns the row of `sheets` that best names `columns`: `{sheet, rowIndex, names, mapping}`. */
export function findHeader(sheets, columns) {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((cells, index) => describeCandidate(columns, sheet, cells, index)),
  );
  const [header] = _.orderBy(
    _.filter(candidates, 'labelCount'),
    ['matchCount', 'isComplete', 'labelCount'],
    ['desc', 'desc', 'desc'],
  );
  if (!header) {
    throw new Refusal('file_has_no_rows');
  }
  return header;
}
