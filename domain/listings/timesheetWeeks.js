import {matchesFields, matchesRange, matchesSearch} from './listing.js';

export const timesheetWeekListing = {
  sortFields: ['startDate', 'memberId'],
  sortOrder: 'desc',
  matchesFilter: (week, filter) =>
    matchesFields(week, filter, ['memberId', 'status', 'canApprove']) &&
    matchesRange(week.startDate, filter.from, filter.to) &&
    matchesSearch([week.memberName], filter.q),
};
