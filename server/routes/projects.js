import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {
  newProjectSchema,
  projectChangesSchema,
} from '@kaambahi/domain/schemas/projects';
import {
  countProjects,
  getProject,
  listProjects,
} from '../operations/projects/reading.js';
import {createProject, updateProject} from '../operations/projects/writing.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {projectCountsResponse, projectResponse} from './responses/projects.js';
import {definePage} from './responses/values.js';

const projectQuery = createListQuery({
  status: projectChangesSchema.shape.status,
  open: booleanParameter,
  clientId: idField,
  memberId: idField,
});

export const projectRoutes = [
  {
    method: 'get',
    path: '/projects',
    roles: ALL_ROLES,
    query: projectQuery,
    run: listProjects,
    response: definePage(projectResponse),
  },
  {
    method: 'post',
    path: '/projects',
    roles: FINANCE_ROLES,
    body: newProjectSchema,
    run: createProject,
    response: projectResponse,
    getCreated: getProject,
    status: 201,
  },
  {
    method: 'get',
    path: '/projects/counts',
    roles: ALL_ROLES,
    run: countProjects,
    response: projectCountsResponse,
  },
  {
    method: 'get',
    path: '/projects/:id',
    roles: ALL_ROLES,
    run: getProject,
    response: projectResponse,
  },
  {
    method: 'patch',
    path: '/projects/:id',
    roles: FINANCE_ROLES,
    body: projectChangesSchema,
    run: updateProject,
    response: projectResponse,
    getCurrent: getProject,
  },
];
