import _ from 'lodash';
import {matchesFields, matchesSearch} from './listing.js';

export const paymentReportListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'asc',
  matchesFilter: (report, filter) =>
    matchesFields(report, filter, ['status']) &&
    report.allocations.some(share =>
      matchesFields(share, filter, ['invoiceId']),
    ) &&
    matchesSearch(
      [
        report.reference,
        report.clientName,
        ..._.map(report.allocations, 'invoiceNumber'),
      ],
      filter.q,
    ),
};
