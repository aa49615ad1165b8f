import {
  MEANINGS,
  SHARED_NUMBER_READINGS,
} from '@kaambahi/domain/imports/meanings';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {stateCodeField} from '@kaambahi/domain/schemas/fields';
import {percentField} from '@kaambahi/domain/schemas/numberFields';
import {organisationSchema} from '@kaambahi/domain/schemas/organisation';
import _ from 'lodash';
import {z} from 'zod';
import {
  importClients,
  importInvoices,
  importItems,
} from '../operations/imports/index.js';
import {listLastUsedNumbers} from '../operations/imports/usedNumbers.js';
import {createJsonParameter, spreadsheetQuery} from '../spreadsheets/query.js';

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
  },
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
    query: invoiceQuery,
    run: importInvoices,
  },
];
