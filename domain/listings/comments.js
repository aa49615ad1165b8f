import {matchesFields} from './listing.js';

export const commentListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'desc',
  matchesFilter: (comment, filter) =>
    matchesFields(comment, filter, ['parentType', 'parentId', 'kind']),
};
