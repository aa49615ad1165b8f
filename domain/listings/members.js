import {matchesFields, matchesSearch} from './listing.js';

export const memberListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (member, filter) =>
    matchesFields(member, filter, ['active', 'role']) &&
    matchesSearch([member.name, member.email], filter.q),
};
