import {removeAmountFormatting} from '../money.js';
import {matchesFields, matchesSearch} from './listing.js';

/** Returns the suggestion that a list shows for `line`, which is never a guess. */
export const findShownSuggestion = ({suggestions = []}) =>
  suggestions.find(
    ({isCertain, isSameTransfer}) => isCertain || isSameTransfer,
  );

function matchesAmount({amount, unmatchedAmount}, searchText) {
  const digits = removeAmountFormatting(searchText);
  return digits !== '' && matchesSearch([amount, unmatchedAmount], digits);
}

export function matchesSuggestedClient(line, searchText) {
  const suggestion = findShownSuggestion(line) ?? line.suggestions?.[0];
  return matchesSearch([suggestion?.clientName], searchText);
}

export const bankLineListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (line, {status, q, suggestedIds = []}) =>
    matchesFields(line, {status}, ['status']) &&
    (matchesSearch([line.narration, line.reference, line.clientName], q) ||
      matchesAmount(line, q) ||
      matchesSuggestedClient(line, q) ||
      // A stored line has no suggestions, so the server passes the ids that they match.
      suggestedIds.includes(line.id)),
};
