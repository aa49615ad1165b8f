import {ALL_ROLES} from '@kaambahi/domain/roles';
import {
  checklistItemChangesSchema,
  checklistItemSchema,
} from '@kaambahi/domain/schemas/checklistItems';
import {
  createChecklistItem,
  deleteChecklistItem,
  getChecklistItem,
  updateChecklistItem,
} from '../operations/projects/checklistItems.js';
import {checklistItemResponse} from './responses/projects.js';
import {noContent} from './responses/values.js';

// There is no list route, because every task carries its `checklist`.
export const checklistItemRoutes = [
  {
    method: 'post',
    path: '/checklist-items',
    roles: ALL_ROLES,
    body: checklistItemSchema,
    run: createChecklistItem,
    response: checklistItemResponse,
    getCreated: getChecklistItem,
    status: 201,
  },
  {
    method: 'get',
    path: '/checklist-items/:id',
    roles: ALL_ROLES,
    run: getChecklistItem,
    response: checklistItemResponse,
  },
  {
    method: 'patch',
    path: '/checklist-items/:id',
    roles: ALL_ROLES,
    body: checklistItemChangesSchema,
    run: updateChecklistItem,
    response: checklistItemResponse,
  },
  {
    method: 'delete',
    path: '/checklist-items/:id',
    roles: ALL_ROLES,
    run: deleteChecklistItem,
    response: noContent,
  },
];
