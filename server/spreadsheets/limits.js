import {MEGABYTE} from '@kaambahi/domain/limits';
import {Refusal} from '@kaambahi/domain/refusals/index';

export const MAX_ROW_COUNT = 50_000;

/** The header is searched for in this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Bounds the parsers, which also see titles, totals and empty rows. */
export const MAX_RAW_ROW_COUNT = 2 * MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** Enough XML for 50,000 rows of 20 columns. */
export const MAX_UNZIPPED_BYTES = 40 * MEGABYTE;

/** Includes the empty cells before a filled one, so it bounds a sheet with one distant cell too. */
const MAX_CELL_COUNT = 5_000_000;

export function assertCellCount(cellCount) {
  if (cellCount > MAX_CELL_COUNT) {
    throw new Refusal('workbook_too_wide', {
      maxCount: MAX_CELL_COUNT.toLocaleString('en-IN'),
    });
  }
}

export function assertRowCount(rowCount, limit) {
  if (rowCount > limit) {
    throw new Refusal('too_many_rows', {
      maxCount: MAX_ROW_COUNT.toLocaleString('en-IN'),
    });
  }
}
