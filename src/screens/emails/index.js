import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {MailScreen} from './MailScreen';
import {MailSettingsScreen} from './MailSettingsScreen';

export const emailScreens = [
  {name: 'Mail', component: MailScreen, roles: FINANCE_ROLES},
  {name: 'MailSettings', component: MailSettingsScreen, roles: ADMIN_ROLES},
];
