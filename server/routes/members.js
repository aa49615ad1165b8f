import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import {
  memberChangesSchema,
  memberSchema,
  taskReassignmentSchema,
} from '@kaambahi/domain/schemas/members';
import {
  getMember,
  inviteMember,
  listMembers,
  resendInvitation,
  updateMember,
} from '../operations/members.js';
import {
  countOpenTasks,
  reassignOpenTasks,
} from '../operations/taskReassignment.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {countResponse} from './responses/common.js';
import {memberResponse} from './responses/members.js';
import {definePage} from './responses/values.js';

const memberQuery = createListQuery({
  active: booleanParameter,
  role: memberSchema.shape.role,
});

export const memberRoutes = [
  {
    method: 'get',
    path: '/members',
    roles: ALL_ROLES,
    query: memberQuery,
    run: listMembers,
    response: definePage(memberResponse),
  },
  {
    method: 'post',
    path: '/members',
    roles: ADMIN_ROLES,
    body: memberSchema,
    run: inviteMember,
    response: memberResponse,
    getCreated: getMember,
    status: 201,
  },
  {
    method: 'get',
    path: '/members/:id',
    roles: ALL_ROLES,
    run: getMember,
    response: memberResponse,
  },
  {
    method: 'patch',
    path: '/members/:id',
    roles: ADMIN_ROLES,
    body: memberChangesSchema,
    run: updateMember,
    response: memberResponse,
    getCurrent: getMember,
  },
  {
    method: 'post',
    path: '/members/:id/invitation',
    roles: ADMIN_ROLES,
    run: resendInvitation,
    response: memberResponse,
  },
  {
    method: 'get',
    path: '/members/:id/open-tasks',
    roles: ADMIN_ROLES,
    run: countOpenTasks,
    response: countResponse,
  },
  {
    method: 'patch',
    path: '/members/:id/open-tasks',
    roles: ADMIN_ROLES,
    body: taskReassignmentSchema,
    run: reassignOpenTasks,
    response: countResponse,
  },
];
