import {matchesFields, matchesSearch} from './listing.js';

export const itemListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (item, filter) =>
    matchesFields(item, filter, ['active', 'kind']) &&
    matchesSearch([item.name, item.hsnSac], filter.q),
};
