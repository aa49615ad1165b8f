import {HOME_CURRENCY} from '@kaambahi/domain/currencies';
import {projectListing} from '@kaambahi/domain/listings/projects';
import _ from 'lodash';
import {selectPage} from './table.js';

/** Matches the projects that `viewerId` is on, or every project without one. */
export const matchViewer = viewerId => ({memberIds: _.compact([viewerId])});

export function createProjectStores(getTable) {
  const projects = getTable('projects');
  const listProjects = match =>
    projects.list(match).map(project => {
      const client = getTable('clients').find({id: project.clientId});
      return {
        ...project,
        clientName: client?.name ?? null,
        currency: client?.currency ?? HOME_CURRENCY,
      };
    });
  const findRow = (orgId, id) => projects.find({orgId, id});

  return {
    projects: {
      find: (orgId, id) => listProjects({orgId, id})[0] ?? null,
      lock: findRow,
      lockShared: findRow,
      list: (orgId, {viewerId, ...filter}) =>
        selectPage(
          projectListing,
          listProjects({orgId, ...matchViewer(viewerId)}),
          filter,
        ),
      countByStatus: (orgId, {viewerId}) =>
        _.map(
          _.countBy(projects.list({orgId, ...matchViewer(viewerId)}), 'status'),
          (count, status) => ({status, count}),
        ),
      sumLoggedMinutes: (orgId, ids) =>
        ids.map(projectId => ({
          projectId,
          minutes: _.sumBy(
            getTable('timeEntries').list({orgId, projectId}),
            'minutes',
          ),
        })),
      insert: projects.insert,
      update: project => projects.update({id: project.id}, project),
    },
  };
}
