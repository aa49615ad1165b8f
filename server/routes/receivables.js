import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {
  getReceivables,
  listClientBalances,
  listOpenInvoices,
} from '../operations/receivables.js';
import {createListQuery} from './listQuery.js';
import {
  clientBalanceResponse,
  openInvoicesResponse,
  receivablesResponse,
} from './responses/receivables.js';
import {definePage} from './responses/values.js';

export const receivableRoutes = [
  {
    method: 'get',
    path: '/receivables',
    roles: FINANCE_ROLES,
    run: getReceivables,
    response: receivablesResponse,
  },
  {
    method: 'get',
    path: '/receivables/clients',
    roles: FINANCE_ROLES,
    query: createListQuery({}),
    run: listClientBalances,
    response: definePage(clientBalanceResponse),
  },
  {
    method: 'get',
    path: '/clients/:id/open-invoices',
    roles: FINANCE_ROLES,
    query: z.object({replacesId: idField.optional()}),
    run: listOpenInvoices,
    response: openInvoicesResponse,
  },
];
