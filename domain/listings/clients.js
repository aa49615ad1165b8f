import {matchesFields} from './listing.js';
import {matchesSearchWords} from './searchWords.js';

/** Returns the digits of a phone number typed with spaces or a leading zero. Other text is unchanged. */
export const compactPhoneSearch = text =>
  /^[\d\s()+-]{7,}$/.test(text)
    ? text.replace(/\D/g, '').replace(/^0/, '') || text
    : text;

const listSearchTexts = ({name, contactName, email, phone, gstin}) => [
  name,
  contactName,
  email,
  phone,
  gstin,
];

export const clientListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (client, filter) =>
    matchesFields(client, filter, ['archived']) &&
    [filter.q, compactPhoneSearch(filter.q)].some(searchText =>
      matchesSearchWords(listSearchTexts(client), searchText),
    ),
};
