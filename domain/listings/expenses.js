import {matchesFields, matchesRange, matchesSearch} from './listing.js';

export const expenseListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (expense, filter) =>
    matchesFields(expense, filter, [
      'projectId',
      'memberId',
      'invoiceId',
      'status',
      'canApprove',
    ]) &&
    matchesRange(expense.date, filter.from, filter.to) &&
    matchesSearch([expense.description], filter.q),
};
