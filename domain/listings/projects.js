import {isProjectOpen} from '../projects/status.js';
import {matchesFields} from './listing.js';
import {matchesSearchWords} from './searchWords.js';

export const projectListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (project, filter) =>
    matchesFields(project, filter, ['status', 'clientId']) &&
    (filter.open === undefined || filter.open === isProjectOpen(project)) &&
    (!filter.memberId || project.memberIds.includes(filter.memberId)) &&
    matchesSearchWords([project.name, project.clientName], filter.q),
};
