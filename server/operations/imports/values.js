import _ from 'lodash';
import {quoteText, RowError, toKeyword} from '../../spreadsheets/cells.js';

const PLACEHOLDER = /^([-–—]+|n[./]?a\.?|null|nan)$/i;
const INACTIVE_KEYWORDS = ['inactive', 'archived', 'false', 'no'];
const ACTIVE_KEYWORDS = ['active', 'true', 'yes'];

export const isPlaceholder = text => PLACEHOLDER.test(text);

/** Empties the cells that only say "nothing here", such as `-` and `N/A`. */
export const clearPlaceholders = cells =>
  _.mapValues(cells, text => (isPlaceholder(text) ? '' : text));

export const toSingleLine = text => text.replace(/\s+/g, ' ');

export const toNumberKey = number => toSingleLine(number).toUpperCase();

/** Drops the empty values, so that an empty cell never replaces a stored value. */
export const omitEmpty = fields =>
  _.omitBy(fields, value => _.isNil(value) || value === '');

/** Returns true, false, or null for a status that says neither. */
export function parseIsActive(text) {
  const keyword = toKeyword(text);
  if (ACTIVE_KEYWORDS.includes(keyword)) {
    return true;
  }
  return INACTIVE_KEYWORDS.includes(keyword) ? false : null;
}

/** Validates `fields` with a record's schema. `labels` name the fields in the row's error. */
export function parseFields(schema, fields, labels) {
  const result = schema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const [{path, message}] = result.error.issues;
  const [field] = path;
  throw new RowError(
    fields[field]
      ? `${labels[field]} ${quoteText(fields[field])}: ${message}`
      : `${labels[field]} is missing.`,
  );
}
