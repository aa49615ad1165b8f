import _ from 'lodash';
import {matchesSearch} from './listing.js';

// Each word adds a condition to a query.
const MAX_WORD_COUNT = 8;

export const splitSearchWords = searchText =>
  _.take(_.uniq(searchText?.match(/\S+/g)), MAX_WORD_COUNT);

/** True when each word of `searchText` is in one of `texts`. */
export const matchesSearchWords = (texts, searchText) =>
  !searchText ||
  splitSearchWords(searchText).every(word => matchesSearch(texts, word));
