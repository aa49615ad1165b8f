import {canManageProject, isProjectMember} from '../projects/access.js';
import {hasFinanceRole, isAdmin} from '../roles.js';

// An expense carries `projectMemberIds`, the members of its project.

export const EXPENSE_STATUSES = ['submitted', 'approved', 'rejected'];

export const SUBMITTED_STATE = {
  status: 'submitted',
  approverId: null,
  reason: null,
};

const getProject = expense => ({memberIds: expense.projectMemberIds});

const isOwn = (member, expense) => expense.memberId === member.id;

export const isUnbilled = ({status, billable, invoiceId}) =>
  status === 'approved' && billable && !invoiceId;

export const canViewExpense = (member, expense) =>
  hasFinanceRole(member) ||
  (isOwn(member, expense) && isProjectMember(member, getProject(expense)));

/** Returns the refusal code that stops `member` from approving or rejecting `expense`, or null. */
export function findDecisionRefusal(member, expense) {
  if (!canManageProject(member, getProject(expense))) {
    return 'expense_manager_required';
  }
  if (isOwn(member, expense) && !isAdmin(member)) {
    return 'expense_own';
  }
  if (expense.status === 'rejected') {
    return 'expense_rejected';
  }
  return expense.invoiceId ? 'expense_billed' : null;
}

export const canApproveExpense = (member, expense) =>
  expense.status === 'submitted' && !findDecisionRefusal(member, expense);

/** Returns the refusal code that stops `member` from editing or deleting `expense`, or null. */
export function findEditRefusal(member, expense) {
  const isManager = canManageProject(member, getProject(expense));
  if (!isManager && !isOwn(member, expense)) {
    return 'expense_manager_required';
  }
  if (expense.invoiceId) {
    return 'expense_billed';
  }
  return expense.status === 'approved' && !isManager ? 'expense_locked' : null;
}
