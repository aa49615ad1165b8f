import {taskListing} from '@kaambahi/domain/listings/tasks';
import {createResource} from '../cache/resource';

export const tasks = createResource({
  name: 'tasks',
  listing: taskListing,
  cacheLimit: 800,
  dependsOn: ['projects'],
  // In order of importance, in case there are more than the cache holds.
  getWorkingSetFilters: member => [
    {open: true, assigneeId: member.id},
    {open: true},
    {projectOpen: true, status: 'done', limit: 200},
  ],
});
