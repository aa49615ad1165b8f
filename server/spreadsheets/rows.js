import _ from 'lodash';
import {createProblemFinder} from './rowProblems.js';

const TOTAL_LABEL = /^(grand |sub ?-?)?totals?( ?:)?$/i;
const FIGURE = /^(inr|rs\.?)?[^\p{L}]*(dr|cr)?$/iu;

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

function isDataRow(texts, headerTexts) {
  const filledCells = _.compact(texts.map(text => text.trim()));
  return (
    filledCells.some(text => /[\p{L}\p{N}?\uFFFD]/u.test(text)) &&
    !isTotalRow(filledCells) &&
    !_.isEqual(texts, headerTexts)
  );
}

/** Returns `{rowIndex, texts}` below the header, without empty, total and repeated header rows. */
export const listDataRows = ({sheet, rowIndex: headerIndex}) =>
  sheet.rows
    .map((texts, rowIndex) => ({rowIndex, texts}))
    .slice(headerIndex + 1)
    .filter(({texts}) => isDataRow(texts, sheet.rows[headerIndex]));

/** Returns `{row, cells, problem}` for each of `dataRows`. An unmapped field's cell is empty. */
export function mapRows(header, dataRows, mapping, columns) {
  const {amountRows = []} = header.sheet;
  const rows = dataRows.map(({rowIndex, texts}) => ({
    rowIndex,
    texts,
    cells: _.mapValues(mapping, (index, field) => {
      const text =
        (columns[field].isAmount && amountRows[rowIndex]?.[index]) ||
        texts[index];
      return text ? cleanCell(text) : '';
    }),
  }));
  const findProblem = createProblemFinder(header, rows);
  return rows.map(row => ({
    row: row.rowIndex + 1,
    cells: row.cells,
    problem: findProblem(row),
  }));
}
