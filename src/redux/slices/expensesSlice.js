import {expenseListing} from '@kaambahi/domain/listings/expenses';
import {createResource} from '../cache/resource';

// No working set, so that a firm without expenses syncs nothing for them.
export const expenses = createResource({
  name: 'expenses',
  listing: expenseListing,
  dependsOn: ['projects', 'members'],
});

export const expenseActions = {
  createExpense: fields =>
    expenses.saveRecord(service => service.create(fields)),
  updateExpense: (id, changes) =>
    expenses.saveRecord(service => service.update(id, changes)),
  approveExpense: expense =>
    expenses.saveRecord(service => service.approve(expense)),
  rejectExpense: (expense, reason) =>
    expenses.saveRecord(service => service.reject(expense, reason)),
  deleteExpense: expenses.deleteRecord,
};
