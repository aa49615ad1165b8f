import {matchesFields} from './listing.js';

// The server makes the ids, so their order is the order of the requests.
export const deletionRequestListing = {
  sortFields: ['id'],
  sortOrder: 'desc',
  matchesFilter: (deletionRequest, filter) =>
    matchesFields(deletionRequest, filter, ['status', 'memberId']),
};
