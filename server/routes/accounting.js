import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  ledgerNameChangesSchema,
  monthSchema,
  reopeningSchema,
} from '@kaambahi/domain/schemas/accounting';
import {sendFile} from '../http/responses.js';
import {closeMonth, reopenMonth} from '../operations/accounting/closing.js';
import {
  exportTallyLedgers,
  exportTallyVouchers,
} from '../operations/accounting/tally.js';
import {
  getTallySettings,
  updateTallySettings,
} from '../operations/accounting/tallySettings.js';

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
  {
    method: 'get',
    path: '/accounting/tally',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: exportTallyVouchers,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/accounting/tally/ledgers',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: exportTallyLedgers,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/accounting/tally/settings',
    roles: FINANCE_ROLES,
    run: getTallySettings,
  },
  {
    method: 'patch',
    path: '/accounting/tally/settings',
    roles: FINANCE_ROLES,
    body: ledgerNameChangesSchema,
    run: updateTallySettings,
    getCurrent: getTallySettings,
  },
];
