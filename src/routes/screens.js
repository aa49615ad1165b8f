import {authScreens} from '~screens/auth';
import {clientScreens} from '~screens/clients';
import {documentScreens} from '~screens/documents';
import {homeScreens} from '~screens/home';
import {itemScreens} from '~screens/items';
import {setupScreens} from '~screens/organisation';

// Each is `{name, component, roles}`, and the first one opens first. One with
// `menu: {labelKey, icon, group}` is also listed in the menu, in this order.
export const MEMBER_SCREENS = [
  ...homeScreens,
  ...clientScreens,
  ...documentScreens,
  ...itemScreens,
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
