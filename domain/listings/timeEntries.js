import {isTimerRunning} from '../time/entries.js';
import {matchesFields, matchesRange, matchesSearch} from './listing.js';

const FILTER_FIELDS = [
  'memberId',
  'projectId',
  'taskId',
  'weekId',
  'date',
  'billable',
];

export const timeEntryListing = {
  sortFields: ['date', 'id'],
  sortOrder: 'desc',
  matchesFilter: (entry, filter) =>
    matchesFields(entry, filter, FILTER_FIELDS) &&
    matchesRange(entry.date, filter.from, filter.to) &&
    matchesFields({running: isTimerRunning(entry)}, filter, ['running']) &&
    matchesSearch([entry.note], filter.q),
};
