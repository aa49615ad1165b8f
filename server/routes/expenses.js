import {EXPENSE_STATUSES} from '@kaambahi/domain/expenses/approval';
import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  expenseApprovalSchema,
  expenseChangesSchema,
  expenseRejectionSchema,
  expenseSchema,
} from '@kaambahi/domain/schemas/expenses';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {expectedVersionQuery} from '@kaambahi/domain/schemas/versions';
import {z} from 'zod';
import {
  approveExpense,
  rejectExpense,
} from '../operations/expenses/approvals.js';
import {getExpense, listExpenses} from '../operations/expenses/reading.js';
import {
  createExpense,
  deleteExpense,
  updateExpense,
} from '../operations/expenses/writing.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {expenseResponse} from './responses/projects.js';
import {definePage, noContent} from './responses/values.js';

const expenseQuery = createListQuery({
  projectId: idField,
  memberId: idField,
  invoiceId: idField,
  status: z.enum(EXPENSE_STATUSES, 'Choose submitted, approved or rejected.'),
  canApprove: booleanParameter.refine(Boolean, 'Use true, or leave this out.'),
  from: dateField,
  to: dateField,
});

export const expenseRoutes = [
  {
    method: 'get',
    path: '/expenses',
    roles: ALL_ROLES,
    query: expenseQuery,
    run: listExpenses,
    response: definePage(expenseResponse),
  },
  {
    method: 'post',
    path: '/expenses',
    roles: ALL_ROLES,
    body: expenseSchema,
    run: createExpense,
    response: expenseResponse,
    getCreated: getExpense,
    status: 201,
  },
  {
    method: 'get',
    path: '/expenses/:id',
    roles: ALL_ROLES,
    run: getExpense,
    response: expenseResponse,
  },
  {
    method: 'patch',
    path: '/expenses/:id',
    roles: ALL_ROLES,
    body: expenseChangesSchema,
    run: updateExpense,
    response: expenseResponse,
    getCurrent: getExpense,
  },
  {
    method: 'delete',
    path: '/expenses/:id',
    roles: ALL_ROLES,
    query: expectedVersionQuery,
    run: deleteExpense,
    response: noContent,
    getCurrent: getExpense,
  },
  {
    method: 'post',
    path: '/expenses/:id/approve',
    roles: FINANCE_ROLES,
    body: expenseApprovalSchema,
    run: approveExpense,
    response: expenseResponse,
    getCurrent: getExpense,
  },
  {
    method: 'post',
    path: '/expenses/:id/reject',
    roles: FINANCE_ROLES,
    body: expenseRejectionSchema,
    run: rejectExpense,
    response: expenseResponse,
    getCurrent: getExpense,
  },
];
