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
import {itemCountsResponse, itemResponse} from './responses/documents.js';
import {definePage} from './responses/values.js';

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
    response: definePage(itemResponse),
  },
  {
    method: 'post',
    path: '/items',
    roles: FINANCE_ROLES,
    body: itemSchema,
    run: createItem,
    response: itemResponse,
    getCreated: getItem,
    status: 201,
  },
  {
    method: 'get',
    path: '/items/counts',
    roles: FINANCE_ROLES,
    run: countItems,
    response: itemCountsResponse,
  },
  {
    method: 'get',
    path: '/items/:id',
    roles: FINANCE_ROLES,
    run: getItem,
    response: itemResponse,
  },
  {
    method: 'patch',
    path: '/items/:id',
    roles: FINANCE_ROLES,
    body: itemChangesSchema,
    run: updateItem,
    response: itemResponse,
    getCurrent: getItem,
  },
];
