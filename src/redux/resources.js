import {bankLines} from './slices/bankLinesSlice';
import {clients} from './slices/clientsSlice';
import {comments} from './slices/commentsSlice';
import {documents} from './slices/documentsSlice';
import {imports} from './slices/importsSlice';
import {expenses} from './slices/expensesSlice';
import {items} from './slices/itemsSlice';
import {members} from './slices/membersSlice';
import {notifications} from './slices/notificationsSlice';
import {paymentReports} from './slices/paymentReportsSlice';
import {payments} from './slices/paymentsSlice';
import {projects} from './slices/projectsSlice';
import {receipts} from './slices/receiptsSlice';
import {recurringRules} from './slices/recurringRulesSlice';
import {tasks} from './slices/tasksSlice';
import {timeEntries} from './slices/timeEntriesSlice';
import {timesheetWeeks} from './slices/timesheetWeeksSlice';

export const RESOURCES = [
  clients,
  documents,
  items,
  members,
  payments,
  receipts,
  projects,
  tasks,
  timeEntries,
  timesheetWeeks,
  recurringRules,
  paymentReports,
  comments,
  notifications,
  bankLines,
  imports,
  expenses,
];
