import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ReceiptPaymentsScreen} from './ReceiptPaymentsScreen';
import {ReceiptScreen} from './ReceiptScreen';

export const receiptScreens = [
  {name: 'Receipt', component: ReceiptScreen, roles: FINANCE_ROLES},
  {
    name: 'ReceiptPayments',
    component: ReceiptPaymentsScreen,
    roles: FINANCE_ROLES,
  },
];
