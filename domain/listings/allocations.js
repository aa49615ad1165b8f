import {matchesFields, matchesRange} from './listing.js';
import {matchesSearchWords} from './searchWords.js';

/** Lists payments and adjustments alike. Only the server filters by `kinds`. */
export const allocationListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (allocation, filter) =>
    (!filter.kinds || filter.kinds.includes(allocation.kind)) &&
    matchesFields(allocation, filter, [
      'invoiceId',
      'clientId',
      'receiptId',
      'creditNoteId',
    ]) &&
    matchesRange(allocation.date, filter.from, filter.to) &&
    matchesSearchWords(
      [
        allocation.reference,
        allocation.voucherNumber,
        allocation.invoiceNumber,
        allocation.creditNoteNumber,
        allocation.clientName,
      ],
      filter.q,
    ),
};
