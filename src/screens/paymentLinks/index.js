import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {PaymentReportsScreen} from './PaymentReportsScreen';

export const paymentLinkScreens = [
  {
    name: 'PaymentReports',
    component: PaymentReportsScreen,
    roles: FINANCE_ROLES,
  },
];
