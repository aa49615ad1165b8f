import {assertVersion} from '@kaambahi/domain/edits/versions';
import {
  findEditRefusal,
  SUBMITTED_STATE,
} from '@kaambahi/domain/expenses/approval';
import {canWorkOnProject} from '@kaambahi/domain/projects/access';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {expenseSchema} from '@kaambahi/domain/schemas/expenses';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {recordHistory} from '../history.js';
import {saveAttachments} from '../media.js';
import {resolveNotifications} from '../notifications.js';
import {requireViewable} from '../projects/access.js';
import {buildRecord} from '../records.js';
import {publishExpenseChange} from './changes.js';
import {getExpense, lockExpense} from './reading.js';

const saveBills = (context, {id, attachments}) =>
  saveAttachments(context, {ownerType: 'expenses', ownerId: id}, attachments);

const resolveDecisionNotifications = (context, {id}) =>
  resolveNotifications(context, {
    recordId: id,
    kinds: ['expense_approved', 'expense_rejected'],
  });

function assertNotFuture({date}, today) {
  if (date > today) {
    throw new Refusal('expense_date_in_future');
  }
}

async function lockEditableExpense(context, id) {
  const expense = await lockExpense(context, id);
  const refusalCode = findEditRefusal(context.member, expense);
  if (refusalCode) {
    throw new Refusal(refusalCode);
  }
  return expense;
}

export async function createExpense(context, fields) {
  const {store, orgId, member, today} = context;
  const project = requireViewable(
    member,
    await store.projects.lockShared(orgId, fields.projectId),
  );
  if (!canWorkOnProject(member, project)) {
    throw new Refusal('expense_project_member_required');
  }
  if (project.status === 'archived') {
    throw new Refusal('expense_project_archived');
  }
  assertNotFuture(fields, today);

  const expense = buildRecord(context, {
    ...fields,
    ...SUBMITTED_STATE,
    memberId: member.id,
    invoiceId: null,
  });
  await store.expenses.insert(expense);
  await saveBills(context, expense);
  publishExpenseChange(context, [expense]);
  return getExpense(context, expense);
}

/** An edit needs a new approval. A rejected expense is submitted again even if nothing changed. */
export async function updateExpense(
  context,
  {id, expectedVersion, ...changes},
) {
  const current = await lockEditableExpense(context, id);
  assertVersion(current, expectedVersion);
  const expense = applyChanges(expenseSchema, current, changes);
  assertNotFuture(expense, context.today);
  expense.attachments = await saveBills(context, expense);

  if (current.status === 'rejected' || !_.isEqual(expense, current)) {
    await context.store.expenses.update({...expense, ...SUBMITTED_STATE});
    await resolveDecisionNotifications(context, expense);
    publishExpenseChange(context, [expense]);
  }
  return getExpense(context, expense);
}

export async function deleteExpense(context, {id, expectedVersion}) {
  const expense = await lockEditableExpense(context, id);
  assertVersion(expense, expectedVersion);
  await context.store.expenses.remove(context.orgId, id);
  await recordHistory(context, id, 'expense_deleted', {amount: expense.amount});
  await resolveDecisionNotifications(context, expense);
  publishExpenseChange(context, [expense]);
}
