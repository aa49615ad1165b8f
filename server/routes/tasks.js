import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {taskChangesSchema, taskSchema} from '@kaambahi/domain/schemas/tasks';
import {
  createTask,
  deleteTask,
  getTask,
  listTasks,
  updateTask,
} from '../operations/projects/tasks.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {deletedTaskResponse, taskResponse} from './responses/projects.js';
import {definePage} from './responses/values.js';

const taskQuery = createListQuery({
  projectId: idField,
  assigneeId: idField,
  status: taskChangesSchema.shape.status,
  open: booleanParameter,
  projectOpen: booleanParameter,
});

export const taskRoutes = [
  {
    method: 'get',
    path: '/tasks',
    roles: ALL_ROLES,
    query: taskQuery,
    run: listTasks,
    response: definePage(taskResponse),
  },
  {
    method: 'post',
    path: '/tasks',
    roles: ALL_ROLES,
    body: taskSchema,
    run: createTask,
    response: taskResponse,
    getCreated: getTask,
    status: 201,
  },
  {
    method: 'get',
    path: '/tasks/:id',
    roles: ALL_ROLES,
    run: getTask,
    response: taskResponse,
  },
  {
    method: 'patch',
    path: '/tasks/:id',
    roles: ALL_ROLES,
    body: taskChangesSchema,
    run: updateTask,
    response: taskResponse,
  },
  {
    method: 'delete',
    path: '/tasks/:id',
    roles: FINANCE_ROLES,
    run: deleteTask,
    response: deletedTaskResponse,
  },
];
