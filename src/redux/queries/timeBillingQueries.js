import {createQuery} from '../cache/queries';

const UNBILLED_DEPENDENCIES = [
  'unbilledTime',
  'timesheetWeeks',
  'projects',
  'documents',
  'expenses',
  'members',
];

export const unbilledTime = createQuery({
  name: 'unbilledTime',
  dependsOn: UNBILLED_DEPENDENCIES,
  request: (services, period) => services.timeBilling.getUnbilled(period),
});

export const projectUnbilledTime = createQuery({
  name: 'projectUnbilledTime',
  dependsOn: [...UNBILLED_DEPENDENCIES, 'timeEntries'],
  request: (services, {projectId, ...period}) =>
    services.timeBilling.getProjectUnbilled(projectId, period),
});

export const projectMargin = createQuery({
  name: 'projectMargin',
  dependsOn: ['projects', 'documents', 'members', 'timeEntries', 'expenses'],
  request: (services, projectId) => services.timeBilling.getMargin(projectId),
});

/** Takes `{id, lineIds}`. `lineIds` only keys the cache, so that an edited draft misses it. */
export const documentTimesheet = createQuery({
  name: 'documentTimesheet',
  dependsOn: ['members'],
  request: (services, {id}) => services.timeBilling.getTimesheet(id),
});
