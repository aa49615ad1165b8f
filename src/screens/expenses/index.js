import {ALL_ROLES} from '@kaambahi/domain/roles';
import {ExpenseEditorScreen} from './ExpenseEditorScreen';
import {ExpenseScreen} from './ExpenseScreen';
import {ExpensesScreen} from './ExpensesScreen';

export const expenseScreens = [
  {name: 'Expenses', component: ExpensesScreen, roles: ALL_ROLES},
  {name: 'Expense', component: ExpenseScreen, roles: ALL_ROLES},
  {name: 'ExpenseEditor', component: ExpenseEditorScreen, roles: ALL_ROLES},
];
