import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  BANK_LINE_STATUSES,
  confirmationSchema,
} from '@kaambahi/domain/schemas/bankLines';
import {z} from 'zod';
import {confirmBankLine} from '../operations/bankLines/confirmation.js';
import {
  countBankLines,
  getBankLine,
  listBankLines,
} from '../operations/bankLines/reading.js';
import {statementImport} from '../operations/bankLines/statements.js';
import {
  ignoreBankLine,
  restoreBankLine,
} from '../operations/bankLines/status.js';
import {getReceipt} from '../operations/ledger/reading.js';
import {spreadsheetQuery} from '../spreadsheets/query.js';
import {createImportRoute} from './importRoute.js';
import {createListQuery} from './listQuery.js';
import {
  bankLineCountsResponse,
  bankLineResponse,
  suggestionResponse,
} from './responses/bankLines.js';
import {statementReportResponse} from './responses/imports.js';
import {definePage} from './responses/values.js';

export const bankLineRoutes = [
  createImportRoute({
    path: '/bank-statements',
    query: spreadsheetQuery.extend({
      overdraft: z.stringbool('Use true or false.').optional(),
    }),
    definition: statementImport,
    response: statementReportResponse,
  }),
  {
    method: 'get',
    path: '/bank-lines',
    roles: FINANCE_ROLES,
    query: createListQuery({status: z.enum(BANK_LINE_STATUSES)}),
    run: listBankLines,
    response: definePage(bankLineResponse),
  },
  {
    method: 'get',
    path: '/bank-lines/counts',
    roles: FINANCE_ROLES,
    run: countBankLines,
    response: bankLineCountsResponse,
  },
  {
    method: 'get',
    path: '/bank-lines/:id',
    roles: FINANCE_ROLES,
    run: getBankLine,
    response: bankLineResponse,
  },
  {
    method: 'post',
    path: '/bank-lines/:id/confirm',
    pathIdName: 'lineId',
    roles: FINANCE_ROLES,
    body: confirmationSchema,
    bodySource: suggestionResponse,
    run: confirmBankLine,
    response: bankLineResponse,
    getCreated: getReceipt,
  },
  {
    method: 'post',
    path: '/bank-lines/:id/ignore',
    roles: FINANCE_ROLES,
    run: ignoreBankLine,
    response: bankLineResponse,
  },
  {
    method: 'post',
    path: '/bank-lines/:id/restore',
    roles: FINANCE_ROLES,
    run: restoreBankLine,
    response: bankLineResponse,
  },
];
