import {matchesFields} from './listing.js';

export const notificationListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'desc',
  matchesFilter: (notification, filter) =>
    matchesFields(notification, filter, ['read']),
};
