import {approvalScreens} from '~screens/approvals';
import {authScreens} from '~screens/auth';
import {clientScreens} from '~screens/clients';
import {documentScreens} from '~screens/documents';
import {homeScreens} from '~screens/home';
import {importScreens} from '~screens/imports';
import {itemScreens} from '~screens/items';
import {memberScreens} from '~screens/members';
import {notificationScreens} from '~screens/notifications';
import {setupScreens} from '~screens/organisation';
import {paymentLinkScreens} from '~screens/paymentLinks';
import {projectScreens} from '~screens/projects';
import {proposalScreens} from '~screens/proposals';
import {receivableScreens} from '~screens/receivables';
import {recurringScreens} from '~screens/recurring';
import {reportScreens} from '~screens/reports';
import {settingsScreens} from '~screens/settings';
import {taskScreens} from '~screens/tasks';
import {timesheetScreens} from '~screens/timesheet';
import {unsentScreens} from '~screens/unsent';

// Each is `{name, component, roles}`, and the first one opens first. One with
// `menu: {labelKey, icon, group}` is also listed in the menu, in this order.
export const MEMBER_SCREENS = [
  ...homeScreens,
  ...clientScreens,
  ...documentScreens,
  ...itemScreens,
  ...projectScreens,
  ...taskScreens,
  ...timesheetScreens,
  ...approvalScreens,
  ...unsentScreens,
  ...proposalScreens,
  ...recurringScreens,
  ...paymentLinkScreens,
  ...receivableScreens,
  ...notificationScreens,
  ...reportScreens,
  ...memberScreens,
  ...settingsScreens,
  ...importScreens,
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
