import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  monthSchema,
  reopeningSchema,
} from '@kaambahi/domain/schemas/accounting';
import {closeMonth, reopenMonth} from '../operations/accounting/closing.js';

export const accountingRoutes = [
  {
    method: 'post',
    path: '/accounting/close',
    roles: FINANCE_ROLES,
    body: monthSchema,
    run: closeMonth,
  },
  {
    method: 'post',
    path: '/accounting/reopen',
    roles: ADMIN_ROLES,
    body: reopeningSchema,
    run: reopenMonth,
  },
];
