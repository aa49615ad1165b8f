import {approvalScreens} from '~screens/approvals';
import {authScreens} from '~screens/auth';
import {bankLineScreens} from '~screens/bankLines';
import {clientScreens} from '~screens/clients';
import {creditNoteScreens} from '~screens/creditNotes';
import {documentEditorScreens} from '~screens/documentEditor';
import {documentScreens} from '~screens/documents';
import {eInvoiceScreens} from '~screens/eInvoices';
import {emailScreens} from '~screens/emails';
import {expenseScreens} from '~screens/expenses';
import {gstReturnScreens} from '~screens/gstReturns';
import {homeScreens} from '~screens/home';
import {importScreens} from '~screens/imports';
import {invoiceScreens} from '~screens/invoices';
import {itemScreens} from '~screens/items';
import {memberScreens} from '~screens/members';
import {monthEndScreens} from '~screens/monthEnd';
import {notificationScreens} from '~screens/notifications';
import {setupScreens} from '~screens/organisation';
import {paymentLinkScreens} from '~screens/paymentLinks';
import {projectScreens} from '~screens/projects';
import {proposalScreens} from '~screens/proposals';
import {receiptScreens} from '~screens/receipts';
import {receivableScreens} from '~screens/receivables';
import {recurringScreens} from '~screens/recurring';
import {reminderScreens} from '~screens/reminders';
import {reportScreens} from '~screens/reports';
import {searchScreens} from '~screens/search';
import {settingsScreens} from '~screens/settings';
import {taskScreens} from '~screens/tasks';
import {timeBillingScreens} from '~screens/timeBilling';
import {timesheetScreens} from '~screens/timesheet';
import {toBillScreens} from '~screens/toBill';
import {unsentScreens} from '~screens/unsent';

// Each is `{name, component, roles, options?}`, and the first one opens first. One with
// `menu: {labelKey, icon, group}` is also listed in the menu, in this order. LOOK.md limits the menu's size.
const MEMBER_SCREENS = [
  ...homeScreens,
  ...taskScreens,
  ...timesheetScreens,
  ...projectScreens,
  ...approvalScreens,
  ...proposalScreens,
  ...invoiceScreens,
  ...documentEditorScreens,
  ...documentScreens,
  ...recurringScreens,
  ...creditNoteScreens,
  ...receivableScreens,
  ...bankLineScreens,
  ...clientScreens,
  ...itemScreens,
  ...importScreens,
  ...reportScreens,
  ...monthEndScreens,
  ...gstReturnScreens,
  ...memberScreens,
  ...settingsScreens,
  ...eInvoiceScreens,
  ...emailScreens,
  ...expenseScreens,
  ...notificationScreens,
  ...paymentLinkScreens,
  ...receiptScreens,
  ...reminderScreens,
  ...searchScreens,
  ...timeBillingScreens,
  ...toBillScreens,
  ...unsentScreens,
];

export function getAvailableScreens({isSignedIn, member}) {
  if (!isSignedIn) {
    return authScreens;
  }
  if (!member) {
    return setupScreens;
  }
  return MEMBER_SCREENS.filter(({roles}) => roles.includes(member.role));
}
