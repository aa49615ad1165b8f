import {ALL_ROLES} from '@kaambahi/domain/roles';
import {
  commentChangesSchema,
  commentSchema,
} from '@kaambahi/domain/schemas/comments';
import {idField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {
  createComment,
  deleteComment,
  getComment,
  listComments,
  updateComment,
} from '../operations/comments.js';
import {createListQuery} from './listQuery.js';
import {commentResponse} from './responses/messages.js';
import {definePage, noContent} from './responses/values.js';

const commentQuery = createListQuery({
  parentType: commentSchema.shape.parentType,
  parentId: idField,
  kind: z.enum(
    ['note', 'email_logged', 'question'],
    'Use note, email_logged or question.',
  ),
});

export const commentRoutes = [
  {
    method: 'get',
    path: '/comments',
    roles: ALL_ROLES,
    query: commentQuery,
    run: listComments,
    response: definePage(commentResponse),
  },
  {
    method: 'post',
    path: '/comments',
    roles: ALL_ROLES,
    body: commentSchema,
    run: createComment,
    response: commentResponse,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'get',
    path: '/comments/:id',
    roles: ALL_ROLES,
    run: getComment,
    response: commentResponse,
  },
  {
    method: 'patch',
    path: '/comments/:id',
    roles: ALL_ROLES,
    body: commentChangesSchema,
    run: updateComment,
    response: commentResponse,
  },
  {
    method: 'delete',
    path: '/comments/:id',
    roles: ALL_ROLES,
    run: deleteComment,
    response: noContent,
  },
];
