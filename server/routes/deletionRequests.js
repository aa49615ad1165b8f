import {DELETION_STATUSES} from '@kaambahi/domain/members/erasure';
import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import {deletionRequestSchema} from '@kaambahi/domain/schemas/deletionRequests';
import {idField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {
  getDeletionRequest,
  getOwnDeletionRequest,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from '../operations/deletion/requests.js';
import {createListQuery} from './listQuery.js';
import {deletionRequestResponse} from './responses/members.js';
import {definePage, noContent} from './responses/values.js';

const deletionRequestQuery = createListQuery({
  status: z.enum(DELETION_STATUSES, 'Use pending or done.'),
  memberId: idField,
});

export const deletionRequestRoutes = [
  {
    method: 'get',
    path: '/deletion-requests',
    roles: ADMIN_ROLES,
    query: deletionRequestQuery,
    run: listDeletionRequests,
    response: definePage(deletionRequestResponse),
  },
  {
    method: 'post',
    path: '/deletion-requests',
    roles: ALL_ROLES,
    body: deletionRequestSchema,
    run: requestDeletion,
    response: deletionRequestResponse,
    getCreated: getOwnDeletionRequest,
    status: 201,
  },
  {
    method: 'get',
    path: '/deletion-requests/:id',
    roles: ADMIN_ROLES,
    run: getDeletionRequest,
    response: deletionRequestResponse,
  },
  {
    method: 'delete',
    path: '/deletion-requests/:id',
    roles: ADMIN_ROLES,
    run: withdrawDeletionRequest,
    response: noContent,
  },
];
