import {matchesFields, matchesSearch} from './listing.js';

export const bankLineListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (line, filter) =>
    matchesFields(line, filter, ['status']) &&
    matchesSearch(
      [line.narration, line.reference, line.clientName, line.amount],
      filter.q,
    ),
};
