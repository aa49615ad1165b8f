import {isTaskOpen, OPEN_PROJECT_STATUSES} from '../projects/status.js';
import {matchesFields} from './listing.js';
import {matchesSearchWords} from './searchWords.js';

export const taskListing = {
  sortFields: ['order', 'id'],
  sortOrder: 'asc',
  matchesFilter: (task, filter) =>
    matchesFields(task, filter, ['projectId', 'assigneeId', 'status']) &&
    (filter.open === undefined || filter.open === isTaskOpen(task)) &&
    (filter.projectOpen === undefined ||
      filter.projectOpen ===
        OPEN_PROJECT_STATUSES.includes(task.projectStatus)) &&
    matchesSearchWords([task.title], filter.q),
};
