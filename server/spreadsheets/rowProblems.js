import _ from 'lodash';
import {quoteText} from './cells.js';

// What an earlier save in the wrong encoding leaves: U+FFFD, controls, `???`, `Ã©`, `â‚¹`, `à¤`.
const GARBLED_TEXT = /[\uFFFD\p{Cs}]|[^\P{Cc}\s]|\?{3}|[ÂÃ][¡-¿]|â[€‚]|à[¤-µ]/u;
const FORMULA_ERROR = /^(#[A-Z]+[!?]|#DIV\/0!|#N\/A|##+|Err:\d{3})$/;
const TWO_WAY_NUMBER =
  /^-?((₹|INR|Rs\.?) ?)?[1-9]\d{0,2}\.\d{3}( ?(₹|INR|Dr|Cr))?$/i;
const POINT_DECIMAL = /^\D{0,4}[\d,]+\.\d+$/;
const COMMA_DECIMAL = /^\D{0,4}\d[\d. ]*,\d\d?$/;

export const isGarbled = text => GARBLED_TEXT.test(text);

/** 2.360 is 2.36 only if the file's other numbers show that a point marks decimals. */
function usesDecimalPoint(rows) {
  return (
    rows.some(({texts}) =>
      texts.some(
        text => POINT_DECIMAL.test(text) && !TWO_WAY_NUMBER.test(text),
      ),
    ) &&
    !rows.some(({cells}) => _.some(cells, text => COMMA_DECIMAL.test(text)))
  );
}

/** Returns `findProblem(row)`, which says why one of `rows` cannot be trusted, or gives null. */
export function createProblemFinder({sheet, rowIndex: headerIndex}, rows) {
  const headerWidth = sheet.rows[headerIndex].length;
  // Some programs end every row but the header with a delimiter. Notes are narrower.
  const widths = _.sortBy(
    _.map(rows, 'texts.length').filter(width => width >= headerWidth),
  );
  const maxWidth = widths[Math.floor((widths.length - 1) / 2)];
  const isPointDecimal = _.once(() => usesDecimalPoint(rows));

  function findCellProblem(text) {
    if (isGarbled(text)) {
      return 'Some text in this row is garbled. Export it again as XLSX or “CSV UTF-8”, or retype it.';
    }
    if (FORMULA_ERROR.test(text)) {
      return `A cell holds the spreadsheet error ${quoteText(text)}. Replace it with its value.`;
    }
    if (TWO_WAY_NUMBER.test(text) && !isPointDecimal()) {
      return `${quoteText(text)} is ambiguous: its point could mark thousands or decimals. Write it like 5,323.54.`;
    }
    return null;
  }

  function findSplittingProblem({row, texts}) {
    if (sheet.misquotedRowIndexes.has(row - 1)) {
      return 'A quotation mark is not closed properly, so the rows after this one may have been read as part of it.';
    }
    if (
      texts.length > maxWidth ||
      texts.slice(headerWidth).some(text => text.trim())
    ) {
      return 'This row has more cells than the header. Put quotation marks around any value that has a comma.';
    }
    return null;
  }

  return function findProblem(row) {
    const problems = [
      sheet.isDelimited && findSplittingProblem(row),
      ..._.compact(_.values(row.cells)).map(findCellProblem),
    ];
    return problems.find(Boolean) ?? null;
  };
}
