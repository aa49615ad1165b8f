import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {EInvoiceSettingsScreen} from './EInvoiceSettingsScreen';
import {EInvoicesScreen} from './EInvoicesScreen';

export const eInvoiceScreens = [
  {name: 'EInvoices', component: EInvoicesScreen, roles: FINANCE_ROLES},
  {
    name: 'EInvoiceSettings',
    component: EInvoiceSettingsScreen,
    roles: ADMIN_ROLES,
  },
];
