import {
  canApproveExpense,
  isUnbilled,
} from '@kaambahi/domain/expenses/approval';
import {expenseListing} from '@kaambahi/domain/listings/expenses';
import {filterAndSort} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';
import {listAttachments} from './media.js';
import {selectPage} from './table.js';

export const listUnbilledExpenses = (getTable, orgId, filter) =>
  filterAndSort(expenseListing, getTable('expenses').list({orgId}), filter)
    .filter(isUnbilled)
    .map(expense => _.pick(expense, ['id', 'date', 'description', 'amount']))
    .reverse();

export function createExpenseStores(getTable) {
  const expenses = getTable('expenses');
  const findById = (tableName, id) => getTable(tableName).find({id});

  const listExpenses = match =>
    expenses.list(match).map(expense => ({
      ...expense,
      projectName: findById('projects', expense.projectId).name,
      projectMemberIds: findById('projects', expense.projectId).memberIds,
      memberName: findById('members', expense.memberId).name,
      approverName: findById('members', expense.approverId)?.name ?? null,
      invoiceNumber: findById('documents', expense.invoiceId)?.number ?? null,
      attachments: listAttachments(getTable, expense.id),
    }));
  const listUnbilled = (orgId, filter) =>
    listUnbilledExpenses(getTable, orgId, filter);

  return {
    expenses: {
      find: (orgId, id) => listExpenses({orgId, id})[0] ?? null,
      lock: _.noop,
      list(orgId, {viewerId, approver, ...filter}) {
        const viewerMatch = viewerId
          ? {memberId: viewerId, projectMemberIds: [viewerId]}
          : {};
        const rows = _.filter(listExpenses({orgId}), viewerMatch).filter(
          expense => !approver || canApproveExpense(approver, expense),
        );
        return selectPage(expenseListing, rows, filter);
      },
      listUnbilled,
      lockUnbilled: listUnbilled,
      insert: expenses.insert,
      update: expense => expenses.update({id: expense.id}, expense),
      saveInvoiceId(orgId, ids, invoiceId) {
        const isListed = ({id}) => ids.includes(id);
        expenses.update(isListed, {invoiceId});
        return expenses.list(isListed);
      },
      remove: (orgId, id) => expenses.remove({orgId, id}),
    },
  };
}
