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

const clientQuery = createListQuery({archived: booleanParameter});
const duplicateQuery = z.object({name: nameField, gstin: gstinField}).partial();

export const clientRoutes = [
  {
    method: 'get',
    path: '/clients',
    roles: ALL_ROLES,
    query: clientQuery,
    run: listClients,
  },
  {
    method: 'post',
    path: '/clients',
    roles: FINANCE_ROLES,
    body: clientSchema,
    run: createClient,
    getCreated: getClient,
    status: 201,
  },
  {
    method: 'get',
    path: '/clients/counts',
    roles: ALL_ROLES,
    run: countClients,
  },
  {
    method: 'get',
    path: '/clients/duplicates',
    roles: FINANCE_ROLES,
    query: duplicateQuery,
    run: listDuplicateClients,
  },
  {method: 'get', path: '/clients/:id', roles: ALL_ROLES, run: getClient},
  {
    method: 'patch',
    path: '/clients/:id',
    roles: FINANCE_ROLES,
    body: clientChangesSchema,
    run: updateClient,
    getCurrent: getClient,
  },
];
