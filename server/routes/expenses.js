import {EXPENSE_STATUSES} from '@kaambahi/domain/expenses/approval';
import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  expenseApprovalSchema,
  expenseChangesSchema,
  expenseRejectionSchema,
  expenseSchema,
} from '@kaambahi/domain/schemas/expenses';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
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
  },
  {
    method: 'post',
    path: '/expenses',
    roles: ALL_ROLES,
    body: expenseSchema,
    run: createExpense,
    getCreated: getExpense,
    status: 201,
  },
  {method: 'get', path: '/expenses/:id', roles: ALL_ROLES, run: getExpense},
  {
    method: 'patch',
    path: '/expenses/:id',
    roles: ALL_ROLES,
    body: expenseChangesSchema,
    run: updateExpense,
    getCurrent: getExpense,
  },
  {
    method: 'delete',
    path: '/expenses/:id',
    roles: ALL_ROLES,
    run: deleteExpense,
  },
  {
    method: 'post',
    path: '/expenses/:id/approve',
    roles: FINANCE_ROLES,
    body: expenseApprovalSchema,
    run: approveExpense,
    getCurrent: getExpense,
  },
  {
    method: 'post',
    path: '/expenses/:id/reject',
    roles: FINANCE_ROLES,
    body: expenseRejectionSchema,
    run: rejectExpense,
  },
];
