import {matchesFields, matchesSearch} from './listing.js';

export const paymentReportListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'asc',
  matchesFilter: (report, filter) =>
    matchesFields(report, filter, ['status', 'invoiceId']) &&
    matchesSearch(
      [report.reference, report.invoiceNumber, report.clientName],
      filter.q,
    ),
};
