import {
  MEANINGS,
  SHARED_NUMBER_READINGS,
} from '@kaambahi/domain/imports/meanings';
import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {stateCodeField} from '@kaambahi/domain/schemas/fields';
import {percentField} from '@kaambahi/domain/schemas/numberFields';
import {organisationSchema} from '@kaambahi/domain/schemas/organisation';
import _ from 'lodash';
import {z} from 'zod';
import {clientImport} from '../operations/imports/clients.js';
import {invoiceImport} from '../operations/imports/invoices.js';
import {itemImport} from '../operations/imports/items.js';
import {listImports} from '../operations/imports/records.js';
import {getImport, undoImport} from '../operations/imports/undo.js';
import {listLastUsedNumbers} from '../operations/imports/usedNumbers.js';
import {createJsonParameter, spreadsheetQuery} from '../spreadsheets/query.js';
import {createImportRoute} from './importRoute.js';
import {createListQuery} from './listQuery.js';
import {
  importReportResponse,
  importResponse,
  importSummaryResponse,
  invoiceReportResponse,
  lastNumbersResponse,
} from './responses/imports.js';
import {definePage} from './responses/values.js';

const stateQuery = spreadsheetQuery.extend({
  defaultStateCode: stateCodeField.optional(),
});

const MEANINGS_MESSAGE =
  'Send a JSON object such as {"type": {"GST Outward": "sale"}}.';

const createAnswersField = choices =>
  z.record(z.string(), z.enum(choices), MEANINGS_MESSAGE).optional();

const invoiceQuery = stateQuery.extend({
  meanings: createJsonParameter(
    z.strictObject(_.mapValues(MEANINGS, createAnswersField), MEANINGS_MESSAGE),
    MEANINGS_MESSAGE,
  ).optional(),
  sharedNumbers: z.enum(SHARED_NUMBER_READINGS).optional(),
});

export const importRoutes = [
  {
    method: 'get',
    path: '/imports/last-numbers',
    roles: FINANCE_ROLES,
    query: z.object({prefix: organisationSchema.shape.invoicePrefix}),
    run: listLastUsedNumbers,
    response: lastNumbersResponse,
  },
  {
    method: 'get',
    path: '/imports',
    roles: ADMIN_ROLES,
    query: createListQuery({}),
    run: listImports,
    response: definePage(importSummaryResponse),
  },
  {
    method: 'get',
    path: '/imports/:id',
    roles: ADMIN_ROLES,
    run: getImport,
    response: importResponse,
  },
  {
    method: 'post',
    path: '/imports/:id/undo',
    roles: ADMIN_ROLES,
    run: undoImport,
    response: importResponse,
  },
  createImportRoute({
    path: '/imports/clients',
    query: stateQuery,
    definition: clientImport,
    response: importReportResponse,
  }),
  createImportRoute({
    path: '/imports/items',
    query: spreadsheetQuery.extend({defaultGstRate: percentField.optional()}),
    definition: itemImport,
    response: importReportResponse,
  }),
  createImportRoute({
    path: '/imports/invoices',
    query: invoiceQuery,
    definition: invoiceImport,
    response: invoiceReportResponse,
  }),
];
