import {matchesFields, matchesRange, matchesSearch} from './listing.js';

export const paymentListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (payment, filter) =>
    matchesFields(payment, filter, ['invoiceId', 'clientId', 'receiptId']) &&
    matchesRange(payment.date, filter.from, filter.to) &&
    matchesSearch(
      [payment.reference, payment.invoiceNumber, payment.clientName],
      filter.q,
    ),
};
