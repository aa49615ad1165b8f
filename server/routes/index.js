import {accountRoutes} from './accounts.js';
import {clientRoutes} from './clients.js';
import {commentRoutes} from './comments.js';
import {dataExportRoutes} from './dataExport.js';
import {deletionRequestRoutes} from './deletionRequests.js';
import {documentRoutes} from './documents.js';
import {emailRoutes} from './emails.js';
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
import {receivableRoutes} from './receivables.js';
import {recurringRuleRoutes} from './recurringRules.js';
import {reportRoutes} from './reports.js';
import {ssoRoutes} from './sso.js';
import {systemRoutes} from './system.js';
import {taskRoutes} from './tasks.js';
import {timeEntryRoutes} from './timeEntries.js';
import {timesheetWeekRoutes} from './timesheetWeeks.js';

export const ROUTES = [
  ...accountRoutes,
  ...clientRoutes,
  ...commentRoutes,
  ...dataExportRoutes,
  ...deletionRequestRoutes,
  ...documentRoutes,
  ...emailRoutes,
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
  ...receivableRoutes,
  ...recurringRuleRoutes,
  ...reportRoutes,
  ...ssoRoutes,
  ...systemRoutes,
  ...taskRoutes,
  ...timeEntryRoutes,
  ...timesheetWeekRoutes,
];
