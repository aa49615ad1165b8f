import {isUndelivered} from '../emails.js';
import {matchesFields} from './listing.js';

// The server makes the ids, so their order is the order in which mails were asked for.
export const undeliveredMailListing = {
  sortFields: ['id'],
  sortOrder: 'desc',
  matchesFilter: (mail, filter) =>
    isUndelivered(mail) && matchesFields(mail, filter, ['recipient']),
};
