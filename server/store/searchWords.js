import {splitSearchWords} from '@kaambahi/domain/listings/searchWords';
import _ from 'lodash';
import {toContainsPattern} from './database.js';

/** Returns a LIKE pattern for each word of `q`, longest first, or null without a word. */
export function toWordPatterns(q) {
  const words = _.orderBy(splitSearchWords(q), 'length', 'desc');
  return words.length > 0 ? words.map(toContainsPattern) : null;
}

// Each word has its own condition, because no index serves LIKE ALL.
const createWordMatcher = operator => (q, parameter, buildCondition) => {
  const conditions = splitSearchWords(q).map(
    (word, index) =>
      `(${buildCondition(`(${parameter}::text[])[${index + 1}]`)})`,
  );
  return conditions.length > 0
    ? `(${conditions.join(` ${operator} `)})`
    : `${parameter}::text[] IS NULL`;
};

/**
 * Returns SQL that holds if `buildCondition(pattern)` does for every word of `q`, or `q` has
 * none. `parameter`, such as `$2`, must be bound to `toWordPatterns(q)`.
 */
export const matchEveryWord = createWordMatcher('AND');

/** Like matchEveryWord, for at least one word. */
export const matchAnyWord = createWordMatcher('OR');
