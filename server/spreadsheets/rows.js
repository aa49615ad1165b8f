import _ from 'lodash';
import {createProblemFinder} from './rowProblems.js';

const TOTAL_LABEL = /^(grand |page |transactions? |sub ?-?)?totals?( ?:-?)?$/i;
const FIGURE = /^(inr|rs\.?)?[^\p{L}]*((dr|cr)\.?)?$/iu;
const CONTENT = /[\p{L}\p{N}?\uFFFD]/u;
const DITTO_MARK = /^(-+ ?do ?-+|ditto|["”〃])$/i;

export const TOTAL_REASON = 'Is a total.';

/** Removes padding, a whole number's `.0`, and the `'123` and `="123"` wrappers that keep a cell as text. */
export const cleanCell = text =>
  text
    .normalize()
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^[ =]"(.*)" ?$/, '$1')
    .trim()
    .replace(/^'(?=[-+=@\d])/, '')
    .replace(/^(\d+)\.0$/, '$1');

function isTotalRow(filledCells) {
  const labels = filledCells.filter(text => !FIGURE.test(text));
  return labels.length === 1 && TOTAL_LABEL.test(labels[0]);
}

function classifyRow(texts, headerTexts) {
  const filledCells = _.compact(texts.map(text => text.trim()));
  if (isTotalRow(filledCells)) {
    return {isTotal: true, skipReason: TOTAL_REASON};
  }
  return _.isEqual(texts, headerTexts)
    ? {skipReason: 'Repeats the column names.'}
    : {};
}

/** Replaces each ditto mark, such as `-do-`, with the last value above it. */
function resolveDittoMarks(rows) {
  const lastTexts = [];
  return rows.map(texts =>
    texts.map((text, columnIndex) => {
      if (DITTO_MARK.test(text.trim())) {
        return lastTexts[columnIndex] ?? '';
      }
      lastTexts[columnIndex] = text || lastTexts[columnIndex];
      return text;
    }),
  );
}

/**
 * Returns `{row, texts, amountTexts?, isTotal?, skipReason?}` for each row below the header,
 * except empty ones and rules. Totals and repeated headers have a `skipReason`.
 */
export function listFilledRows({sheet, rowIndex, firstDataIndex}) {
  const {rows, amountRows = []} = sheet;
  const dataRows = resolveDittoMarks(rows.slice(firstDataIndex));
  return _.range(firstDataIndex, rows.length, 1)
    .filter(index => rows[index].some(text => CONTENT.test(text)))
    .map(index => ({
      row: index + 1,
      texts: dataRows[index - firstDataIndex],
      amountTexts: amountRows[index],
      ...classifyRow(rows[index], rows[rowIndex]),
    }));
}

export function readCell({texts, amountTexts}, index, {isAmount}) {
  const text = (isAmount && amountTexts?.[index]) || texts[index];
  return text ? cleanCell(text) : '';
}

/** Adds `cells` and `problem` to each of `filledRows`. An unmapped field's cell is empty. */
export function mapRows(header, filledRows, mapping, columns) {
  const rows = filledRows.map(row => ({
    ...row,
    cells: _.mapValues(mapping, (index, field) =>
      readCell(row, index, columns[field]),
    ),
  }));
  const findProblem = createProblemFinder(header, rows);
  return rows.map(row => ({
    row: row.row,
    texts: row.texts,
    cells: row.cells,
    isTotal: row.isTotal,
    skipReason: row.skipReason,
    problem: row.skipReason ? null : findProblem(row),
  }));
}
