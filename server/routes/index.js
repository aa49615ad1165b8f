import {attachFields} from '../http/fields/visibility.js';
import {accountingRoutes} from './accounting.js';
import {accountRoutes} from './accounts.js';
import {adjustmentRoutes} from './adjustments.js';
import {bankLineRoutes} from './bankLines.js';
import {checklistItemRoutes} from './checklistItems.js';
import {clientAccountRoutes} from './clientAccounts.js';
import {clientRoutes} from './clients.js';
import {commentRoutes} from './comments.js';
import {creditNoteRoutes} from './creditNotes.js';
import {dataExportRoutes} from './dataExport.js';
import {deletionRequestRoutes} from './deletionRequests.js';
import {dependentRoutes} from './dependents.js';
import {documentRoutes} from './documents.js';
import {eInvoiceRoutes} from './eInvoices.js';
import {emailRoutes} from './emails.js';
import {expenseRoutes} from './expenses.js';
import {gstReturnRoutes} from './gstReturns.js';
import {importRoutes} from './imports.js';
import {invoiceRoutes} from './invoices.js';
import {itemRoutes} from './items.js';
import {mediaRoutes} from './media.js';
import {memberRoutes} from './members.js';
import {notificationRoutes} from './notifications.js';
import {organisationRoutes} from './organisation.js';
import {paymentLinkRoutes} from './paymentLinks.js';
import {paymentRoutes} from './payments.js';
import {profileRoutes} from './profile.js';
import {projectRoutes} from './projects.js';
import {quoteRoutes} from './quotes.js';
import {receiptRoutes} from './receipts.js';
import {receivableRoutes} from './receivables.js';
import {recurringRuleRoutes} from './recurringRules.js';
import {reminderRoutes} from './reminders.js';
import {reportRoutes} from './reports.js';
import {searchRoutes} from './search.js';
import {ssoRoutes} from './sso.js';
import {statementRoutes} from './statements.js';
import {syncRoutes} from './sync.js';
import {systemRoutes} from './system.js';
import {taskRoutes} from './tasks.js';
import {timeBillingRoutes} from './timeBilling.js';
import {timeEntryRoutes} from './timeEntries.js';
import {timesheetWeekRoutes} from './timesheetWeeks.js';

export const ROUTES = [
  ...accountRoutes,
  ...accountingRoutes,
  ...adjustmentRoutes,
  ...bankLineRoutes,
  ...checklistItemRoutes,
  ...clientAccountRoutes,
  ...clientRoutes,
  ...commentRoutes,
  ...creditNoteRoutes,
  ...dataExportRoutes,
  ...deletionRequestRoutes,
  ...dependentRoutes,
  ...documentRoutes,
  ...eInvoiceRoutes,
  ...emailRoutes,
  ...expenseRoutes,
  ...gstReturnRoutes,
  ...importRoutes,
  ...invoiceRoutes,
  ...itemRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...paymentLinkRoutes,
  ...paymentRoutes,
  ...profileRoutes,
  ...projectRoutes,
  ...quoteRoutes,
  ...receiptRoutes,
  ...receivableRoutes,
  ...recurringRuleRoutes,
  ...reminderRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...ssoRoutes,
  ...statementRoutes,
  ...syncRoutes,
  ...systemRoutes,
  ...taskRoutes,
  ...timeBillingRoutes,
  ...timeEntryRoutes,
  ...timesheetWeekRoutes,
].map(attachFields);
