import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {itemChangesSchema, itemSchema} from '@kaambahi/domain/schemas/items';
import {
  countItems,
  createItem,
  getItem,
  listItems,
  updateItem,
} from '../operations/items.js';
import {booleanParameter, createListQuery} from './listQuery.js';

const itemQuery = createListQuery({
  active: booleanParameter,
  kind: itemSchema.shape.kind,
});

export const itemRoutes = [
  {
    method: 'get',
    path: '/items',
    roles: FINANCE_ROLES,
    query: itemQuery,
    run: listItems,
  },
  {
    method: 'post',
    path: '/items',
    roles: FINANCE_ROLES,
    body: itemSchema,
    run: createItem,
    getCreated: getItem,
    status: 201,
  },
  {method: 'get', path: '/items/counts', roles: FINANCE_ROLES, run: countItems},
  {method: 'get', path: '/items/:id', roles: FINANCE_ROLES, run: getItem},
  {
    method: 'patch',
    path: '/items/:id',
    roles: FINANCE_ROLES,
    body: itemChangesSchema,
    run: updateItem,
    getCurrent: getItem,
  },
];
