import _ from 'lodash';

const TOTAL_LABEL = /^(grand |sub ?-?)?totals?( ?:)?$/i;
const FIGURE = /^(inr|rs\.?)?[^\p{L}]*(dr|cr)?$/iu;

// What an earlier save in the wrong encoding leaves: U+FFFD, controls, `???`, `Ã©`, `â‚¹`, `à¤`.
const GARBLED_TEXT = /[\uFFFD\p{Cs}]|[^\P{Cc}\s]|\?{3}|[ÂÃ][¡-¿]|â[€‚]|à[¤-µ]/u;

export const isGarbled = text => GARBLED_TEXT.test(text);

/** Removes padding, and the `'123` and `="123"` wrappers that keep a cell as text. */
export const cleanCell = text =>
  text
    .normalize()
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^[ =]"(.*)" ?$/, '$1')
    .trim()
    .replace(/^'(?=[-+=@\d])/, '');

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
export function mapRows({sheet, rowIndex: headerIndex}, dataRows, mapping) {
  const headerWidth = sheet.rows[headerIndex].length;
  // Some programs end every row but the header with a delimiter.
  const widths = _.sortBy(dataRows.map(({texts}) => texts.length));
  const medianWidth = widths[Math.floor((widths.length - 1) / 2)];
  const maxWidth = Math.max(headerWidth, medianWidth);

  function findProblem({rowIndex, texts}, cells) {
    if (sheet.misquotedRowIndexes.has(rowIndex)) {
      return 'A quotation mark is not closed properly, so the rows after this one may have been read as part of it.';
    }
    if (texts.length > maxWidth || texts.slice(headerWidth).some(cleanCell)) {
      return 'This row has more cells than the header. Put quotation marks around any value that has a comma.';
    }
    if (Object.values(cells).some(isGarbled)) {
      return 'Some text in this row is garbled. Export it again as XLSX or “CSV UTF-8”, or retype it.';
    }
    return null;
  }

  return dataRows.map(dataRow => {
    const cells = _.mapValues(mapping, index =>
      dataRow.texts[index] ? cleanCell(dataRow.texts[index]) : '',
    );
    const problem = findProblem(dataRow, cells);
    return {row: dataRow.rowIndex + 1, cells, problem};
  });
}
