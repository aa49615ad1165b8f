import {isProjectOpen} from '../projects/status.js';
import {matchesFields, matchesSearch} from './listing.js';

export const projectListing = {
  sortFields: ['name', 'id'],
  sortOrder: 'asc',
  matchesFilter: (project, filter) =>
    matchesFields(project, filter, ['status', 'clientId']) &&
    (filter.open === undefined || filter.open === isProjectOpen(project)) &&
    (!filter.memberId || project.memberIds.includes(filter.memberId)) &&
    matchesSearch([project.name, project.clientName], filter.q),
};
