import {projectListing} from '@kaambahi/domain/listings/projects';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';

export const projects = createResource({
  name: 'projects',
  listing: projectListing,
  cacheLimit: 300,
  dependsOn: ['clients', 'timeEntries'],
  // The member's own come first, in case the company has more than the cache holds.
  getWorkingSetFilters: member => [
    {open: true, memberId: member.id},
    {open: true},
  ],
});

export const projectCounts = createQuery({
  name: 'projectCounts',
  dependsOn: ['projects'],
  request: services => services.projects.count(),
});

export const projectActions = {
  createProject: fields =>
    projects.saveRecord(service => service.create(fields)),
  updateProject: (id, changes) =>
    projects.saveRecord(service => service.update(id, changes)),
};
