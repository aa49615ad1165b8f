import {matchesFields, matchesRange, matchesSearch} from './listing.js';

export const adjustmentListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (adjustment, filter) =>
    matchesFields(adjustment, filter, [
      'invoiceId',
      'creditNoteId',
      'clientId',
    ]) &&
    matchesRange(adjustment.date, filter.from, filter.to) &&
    matchesSearch(
      [
        adjustment.reference,
        adjustment.invoiceNumber,
        adjustment.creditNoteNumber,
      ],
      filter.q,
    ),
};
