import {buildExpense, createExpense} from '../../support/expenses.js';
import {
  PROJECT_MANAGERS,
  PROJECT_RECORD,
  PROJECT_TEAM,
  STAFF,
} from './outcomes.js';
import {REASON, withNoInput} from './samples.js';

const withNewExpense =
  body =>
  async ({projectMember, project}) => ({
    params: {id: (await createExpense(projectMember, project)).id},
    body,
  });

export const EXPENSE_POLICY = {
  'GET /expenses': [STAFF, withNoInput],
  'POST /expenses': [
    PROJECT_TEAM,
    ({project}) => ({body: buildExpense(project)}),
  ],
  'GET /expenses/:id': [PROJECT_RECORD, withNewExpense()],
  'PATCH /expenses/:id': [PROJECT_TEAM, withNewExpense({amount: 900})],
  'DELETE /expenses/:id': [PROJECT_TEAM, withNewExpense()],
  'POST /expenses/:id/approve': [PROJECT_MANAGERS, withNewExpense()],
  'POST /expenses/:id/reject': [PROJECT_MANAGERS, withNewExpense(REASON)],
};
