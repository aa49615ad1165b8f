import {Refusal} from '@kaambahi/domain/refusals/index';

export const MAX_ROW_COUNT = 50_000;

/** The header is searched for in this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Bounds the parsers, which also see titles, totals and empty rows. */
export const MAX_RAW_ROW_COUNT = 2 * MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export function assertRowCount(rowCount, limit) {
  if (rowCount > limit) {
    throw new Refusal('too_many_rows', {
      maxCount: MAX_ROW_COUNT.toLocaleString('en-IN'),
    });
  }
}
