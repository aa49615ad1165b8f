import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {
  getReceivables,
  listClientBalances,
  listOpenInvoices,
} from '../operations/receivables.js';
import {createListQuery} from './listQuery.js';

export const receivableRoutes = [
  {
    method: 'get',
    path: '/receivables',
    roles: FINANCE_ROLES,
    run: getReceivables,
  },
  {
    method: 'get',
    path: '/receivables/clients',
    roles: FINANCE_ROLES,
    query: createListQuery({}),
    run: listClientBalances,
  },
  {
    method: 'get',
    path: '/clients/:id/open-invoices',
    roles: FINANCE_ROLES,
    query: z.object({replacesId: idField.optional()}),
    run: listOpenInvoices,
  },
];
