import {projectListing} from '@kaambahi/domain/listings/projects';
import {
  OPEN_PROJECT_STATUSES,
  PROJECT_STATUSES,
} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {getViewerFilter, requireVisibleProject} from './access.js';

async function presentProjects({store, orgId}, projects) {
  const totals = await store.projects.sumLoggedMinutes(
    orgId,
    _.map(projects, 'id'),
  );
  const totalsByProject = _.keyBy(totals, 'projectId');
  return projects.map(project => ({
    ...project,
    loggedMinutes: totalsByProject[project.id]?.minutes ?? 0,
  }));
}

export async function listProjects(context, query) {
  const {store, orgId, member} = context;
  const {items, next} = await fetchPage(projectListing, query, filter =>
    store.projects.list(orgId, {...filter, ...getViewerFilter(member)}),
  );
  return {items: await presentProjects(context, items), next};
}

export async function countProjects({store, orgId, member}) {
  const rows = await store.projects.countByStatus(
    orgId,
    getViewerFilter(member),
  );
  const getCount = status => _.find(rows, {status})?.count ?? 0;
  return {
    open: _.sumBy(OPEN_PROJECT_STATUSES, getCount),
    ..._.zipObject(PROJECT_STATUSES, PROJECT_STATUSES.map(getCount)),
  };
}

export async function getProject(context, {id}) {
  const [project] = await presentProjects(context, [
    await requireVisibleProject(context, id),
  ]);
  return project;
}
