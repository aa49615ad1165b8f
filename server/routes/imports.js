import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {stateCodeField} from '@kaambahi/domain/schemas/fields';
import {percentField} from '@kaambahi/domain/schemas/numberFields';
import {
  importClients,
  importInvoices,
  importItems,
} from '../operations/imports/index.js';
import {spreadsheetQuery} from '../spreadsheets/query.js';

const stateQuery = spreadsheetQuery.extend({
  defaultStateCode: stateCodeField.optional(),
});

export const importRoutes = [
  {
    method: 'post',
    path: '/imports/clients',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    query: stateQuery,
    run: importClients,
  },
  {
    method: 'post',
    path: '/imports/items',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    query: spreadsheetQuery.extend({defaultGstRate: percentField.optional()}),
    run: importItems,
  },
  {
    method: 'post',
    path: '/imports/invoices',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    query: stateQuery,
    run: importInvoices,
  },
];
