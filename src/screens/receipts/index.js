import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ReceiptScreen} from './ReceiptScreen';

export const receiptScreens = [
  {name: 'Receipt', component: ReceiptScreen, roles: FINANCE_ROLES},
];
