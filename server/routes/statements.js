import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {dateRangeSchema} from '@kaambahi/domain/schemas/dateRange';
import {sendFile} from '../http/responses.js';
import {getStatement, getStatementPdf} from '../operations/statements.js';
import {statementResponse} from './responses/receivables.js';

export const statementRoutes = [
  {
    method: 'get',
    path: '/clients/:id/statement',
    roles: FINANCE_ROLES,
    query: dateRangeSchema,
    run: getStatement,
    response: statementResponse,
  },
  {
    method: 'get',
    path: '/clients/:id/statement/pdf',
    roles: FINANCE_ROLES,
    query: dateRangeSchema,
    run: getStatementPdf,
    send: sendFile,
    contentTypes: ['application/pdf'],
  },
];
