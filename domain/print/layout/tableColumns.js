import _ from 'lodash';
import {INSET} from '../theme.js';
import {measureText} from './text.js';

const COLUMN_GAP = 14;

function measureColumn(pdf, column, index, rows) {
  if (column.minWidth) {
    return column.minWidth;
  }
  const widths = rows.map(row => measureText(pdf, row.cells[index], row.style));
  return Math.min(_.max(widths), column.maxWidth ?? Infinity);
}

/**
 * Gives each column a `left` and a `width` that fits its cells, up to any
 * `maxWidth`. Spare room goes to the column with a `minWidth`, or else the first.
 * If room is short, `scale` shrinks the type, so that amounts never wrap.
 */
export function fitColumns(pdf, columns, rows, width) {
  const widths = columns.map((column, index) =>
    measureColumn(pdf, column, index, rows),
  );
  const availableWidth = width - 2 * INSET;
  const requiredWidth = _.sum(widths) + COLUMN_GAP * (columns.length - 1);
  const scale = Math.min(1, availableWidth / requiredWidth);
  const spareWidth = availableWidth - requiredWidth * scale;
  const flexibleColumn = columns.find(column => column.minWidth) ?? columns[0];

  let nextLeft = 0;
  return columns.map((column, index) => {
    const left = nextLeft;
    const columnWidth =
      widths[index] * scale + (column === flexibleColumn ? spareWidth : 0);
    nextLeft += columnWidth + COLUMN_GAP * scale;
    return {align: column.align, left, width: columnWidth, scale};
  });
}
