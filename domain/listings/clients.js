import {matchesFields, matchesSearch} from './listing.js';

export const clientListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (client, filter) =>
    matchesFields(client, filter, ['archived']) &&
    matchesSearch(
      [
        client.name,
        client.contactName,
        client.email,
        client.phone,
        client.gstin,
      ],
      filter.q,
    ),
};
