import {projectListing} from '@kaambahi/domain/listings/projects';
import {canWorkOnProject} from '@kaambahi/domain/projects/access';
import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';
import {selectMember} from './sessionSlice';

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

/** The cached projects on which the member can log time. */
export const selectWorkableProjects = createSelector(
  [projects.selectEntities, selectMember],
  (entities, member) =>
    _.filter(
      entities,
      project =>
        member && isProjectOpen(project) && canWorkOnProject(member, project),
    ),
);

export const projectCounts = createQuery({
  name: 'projectCounts',
  dependsOn: ['projects'],
  request: services => services.projects.count(),
});

export const projectActions = {
  createProject: fields =>
    projects.saveRecord(service => service.create(fields)),
  // A new project's form updates it after a lost response, when its tasks are already copied.
  updateProject: (id, {templateProjectId, ...changes}) =>
    projects.saveRecord(service => service.update(id, changes)),
};
