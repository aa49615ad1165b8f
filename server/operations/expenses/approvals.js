import {assertVersion} from '@kaambahi/domain/edits/versions';
import {findDecisionRefusal} from '@kaambahi/domain/expenses/approval';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {recordHistory} from '../history.js';
import {notifyMembers} from '../notifications.js';
import {publishExpenseChange} from './changes.js';
import {getExpense, lockExpense} from './reading.js';

async function lockDecidableExpense(context, id) {
  const expense = await lockExpense(context, id);
  const refusalCode = findDecisionRefusal(context.member, expense);
  if (refusalCode) {
    throw new Refusal(refusalCode);
  }
  return expense;
}

async function saveDecision(context, expense, {status, reason = null}) {
  const {store, member} = context;
  const kind = `expense_${status}`;
  await store.expenses.update({
    ...expense,
    status,
    reason,
    approverId: member.id,
  });
  await recordHistory(context, expense.id, kind, {amount: expense.amount});
  await notifyMembers(context, {
    memberIds: [expense.memberId],
    kind,
    recordId: expense.id,
    params: {title: expense.description},
  });
  publishExpenseChange(context, [expense]);
  return getExpense(context, expense);
}

export async function approveExpense(context, {id, expectedVersion}) {
  const expense = await lockDecidableExpense(context, id);
  if (expense.status === 'approved') {
    throw new Refusal('expense_approved');
  }
  assertVersion(expense, expectedVersion);
  return saveDecision(context, expense, {status: 'approved'});
}

/** Also takes back an approval, until the expense is billed. */
export async function rejectExpense(context, {id, reason, expectedVersion}) {
  const expense = await lockDecidableExpense(context, id);
  assertVersion(expense, expectedVersion);
  return saveDecision(context, expense, {status: 'rejected', reason});
}
