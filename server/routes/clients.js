import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  clientChangesSchema,
  clientSchema,
} from '@kaambahi/domain/schemas/clients';
import {gstinField, nameField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {listDuplicateClients} from '../operations/clientDuplicates.js';
import {
  countClients,
  createClient,
  getClient,
  listClients,
  updateClient,
} from '../operations/clients.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {
  clientCountsResponse,
  clientResponse,
  duplicateClientResponse,
} from './responses/clients.js';
import {definePage} from './responses/values.js';

const clientQuery = createListQuery({archived: booleanParameter});
const duplicateQuery = z.object({name: nameField, gstin: gstinField}).partial();

export const clientRoutes = [
  {
    method: 'get',
    path: '/clients',
    roles: ALL_ROLES,
    query: clientQuery,
    run: listClients,
    response: definePage(clientResponse),
  },
  {
    method: 'post',
    path: '/clients',
    roles: FINANCE_ROLES,
    body: clientSchema,
    run: createClient,
    response: clientResponse,
    getCreated: getClient,
    status: 201,
  },
  {
    method: 'get',
    path: '/clients/counts',
    roles: ALL_ROLES,
    run: countClients,
    response: clientCountsResponse,
  },
  {
    method: 'get',
    path: '/clients/duplicates',
    roles: FINANCE_ROLES,
    query: duplicateQuery,
    run: listDuplicateClients,
    response: definePage(duplicateClientResponse),
  },
  {
    method: 'get',
    path: '/clients/:id',
    roles: ALL_ROLES,
    run: getClient,
    response: clientResponse,
  },
  {
    method: 'patch',
    path: '/clients/:id',
    roles: FINANCE_ROLES,
    body: clientChangesSchema,
    run: updateClient,
    response: clientResponse,
    getCurrent: getClient,
  },
];
