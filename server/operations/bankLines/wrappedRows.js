import _ from 'lodash';
import {isContinuationRow, isTransactionRow} from './statementRow.js';

const WRAPPED_FIELDS = ['narration', 'reference'];
const MAX_LINE_COUNT = 8;

/** Groups each transaction with the rows that continue it. Any other row is a group of its own. */
function groupRows(rows) {
  const groups = [];
  for (const row of rows) {
    const group = _.last(groups);
    const continuesGroup =
      _.last(group)?.row === row.row - 1 &&
      group.length < MAX_LINE_COUNT &&
      isContinuationRow(row) &&
      isTransactionRow(group[0]);
    if (continuesGroup) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

/** Returns the width at which the bank cuts a column's text even within a word, or null if it wraps whole words. */
function findCutWidth(lineLists) {
  const width = _.max(_.map(lineLists.flat(), 'length'));
  // A line that was cut after a space may have lost it.
  const isCut = lineLists
    .flatMap(_.initial)
    .every(line => line.length >= width - 1);
  return isCut ? width : null;
}

function joinLines(lines, cutWidth) {
  const isTokenSplit = (previous, line) =>
    previous.length === cutWidth ||
    /[-/@]$/.test(previous) ||
    /^[-/@]/.test(line);
  return lines
    .map((line, index) =>
      index === 0 || isTokenSplit(lines[index - 1], line) ? line : ` ${line}`,
    )
    .join('')
    .trim();
}

/**
 * Merges into each transaction the rows onto which its narration or reference wraps. Such a
 * transaction keeps the cells of its own row as `firstLineCells`.
 */
export function joinWrappedRows(rows, mapping) {
  const groups = groupRows(rows);
  if (groups.length === rows.length) {
    return rows;
  }
  // From `texts`, because `cells` have lost the space that starts a line.
  const listLines = (group, field) =>
    _.uniq(_.compact(group.map(({texts}) => texts[mapping[field]]?.trimEnd())));
  const cutWidths = _.zipObject(
    WRAPPED_FIELDS,
    WRAPPED_FIELDS.map(field =>
      findCutWidth(groups.map(group => listLines(group, field))),
    ),
  );

  function joinGroup(group) {
    const [{cells}] = group;
    const joinedCells = _.mapValues(cutWidths, (cutWidth, field) =>
      joinLines(listLines(group, field), cutWidth),
    );
    return {
      ...group[0],
      cells: {...cells, ...joinedCells},
      firstLineCells: cells,
    };
  }

  return groups.map(group => (group.length > 1 ? joinGroup(group) : group[0]));
}
