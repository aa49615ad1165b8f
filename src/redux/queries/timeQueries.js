import {createQuery} from '../cache/queries';

export const taskTimeSummary = createQuery({
  name: 'taskTimeSummary',
  // Someone who may not see the entries is told only that their project changed.
  dependsOn: ['timeEntries', 'projects'],
  request: (services, {projectId, taskId}) =>
    services.timeEntries.getSummary(projectId, taskId),
});
