import {
  canApproveExpense,
  canViewExpense,
  findDecisionRefusal,
  findEditRefusal,
} from '@kaambahi/domain/expenses/approval';
import {expenseListing} from '@kaambahi/domain/listings/expenses';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {getViewerFilter} from '../projects/access.js';
import {requireRecord} from '../records.js';

const presentExpense = (member, expense) => ({
  ..._.omit(expense, 'projectMemberIds'),
  billed: expense.invoiceId !== null,
  canApprove: canApproveExpense(member, expense),
  canReject: !findDecisionRefusal(member, expense),
  canEdit: !findEditRefusal(member, expense),
});

async function requireVisibleExpense({store, orgId, member}, id) {
  const expense = requireRecord(await store.expenses.find(orgId, id));
  requireRecord(canViewExpense(member, expense));
  return expense;
}

export async function lockExpense(context, id) {
  await context.store.expenses.lock(context.orgId, id);
  return requireVisibleExpense(context, id);
}

export const getExpense = async (context, {id}) =>
  presentExpense(context.member, await requireVisibleExpense(context, id));

export const listExpenses = ({store, orgId, member}, {canApprove, ...query}) =>
  fetchPage(expenseListing, query, async filter => {
    const expenses = await store.expenses.list(orgId, {
      ...filter,
      ...getViewerFilter(member),
      ...(canApprove && {approver: member}),
    });
    return expenses.map(expense => presentExpense(member, expense));
  });
