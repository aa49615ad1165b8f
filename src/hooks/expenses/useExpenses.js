import {expenseActions, expenses} from '~redux/slices/expensesSlice';
import {useActions} from '../data/useActions';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useExpenseList = (filter, options) =>
  useRecordList(expenses, filter, options);

export function useExpense(id) {
  const {record, request} = useRecord(expenses, id);
  return {expense: record, request};
}

export const useExpenseActions = () => useActions(expenseActions);
