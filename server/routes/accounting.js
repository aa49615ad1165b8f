import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  ledgerNameChangesSchema,
  monthSchema,
  packLinkSchema,
  reopeningSchema,
} from '@kaambahi/domain/schemas/accounting';
import {sendFile} from '../http/responses.js';
import {sendStream} from '../http/streams.js';
import {getChecklist} from '../operations/accounting/checklist.js';
import {closeMonth, reopenMonth} from '../operations/accounting/closing.js';
import {exportPack} from '../operations/accounting/pack.js';
import {
  getPackLink,
  listPackLinks,
  mailPackLink,
  revokePackLink,
} from '../operations/accounting/packLinks.js';
import {
  exportTallyLedgers,
  exportTallyVouchers,
} from '../operations/accounting/tally.js';
import {
  getTallySettings,
  updateTallySettings,
} from '../operations/accounting/tallySettings.js';
import {downloadPack, sendStreamOrPage} from '../pages/pack.js';
import {createPageRoute} from './pageRoute.js';
import {
  checklistResponse,
  closingResponse,
  packLinkResponse,
  tallySettingsResponse,
} from './responses/accounting.js';
import {definePage} from './responses/values.js';

export const accountingRoutes = [
  {
    method: 'get',
    path: '/accounting/checklist',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: getChecklist,
    response: checklistResponse,
  },
  {
    method: 'post',
    path: '/accounting/close',
    roles: FINANCE_ROLES,
    body: monthSchema,
    run: closeMonth,
    response: closingResponse,
  },
  {
    method: 'post',
    path: '/accounting/reopen',
    roles: ADMIN_ROLES,
    body: reopeningSchema,
    run: reopenMonth,
    response: closingResponse,
  },
  {
    method: 'get',
    path: '/accounting/tally',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: exportTallyVouchers,
    send: sendFile,
    contentTypes: ['application/xml'],
  },
  {
    method: 'get',
    path: '/accounting/tally/ledgers',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: exportTallyLedgers,
    send: sendFile,
    contentTypes: ['application/xml'],
  },
  {
    method: 'get',
    path: '/accounting/tally/settings',
    roles: FINANCE_ROLES,
    run: getTallySettings,
    response: tallySettingsResponse,
  },
  {
    method: 'patch',
    path: '/accounting/tally/settings',
    roles: FINANCE_ROLES,
    body: ledgerNameChangesSchema,
    run: updateTallySettings,
    response: tallySettingsResponse,
    getCurrent: getTallySettings,
  },
  {
    method: 'get',
    path: '/accounting/pack',
    roles: FINANCE_ROLES,
    query: monthSchema,
    run: exportPack,
    send: sendStream,
    contentTypes: ['application/zip'],
  },
  {
    method: 'get',
    path: '/accounting/pack-links',
    roles: FINANCE_ROLES,
    run: listPackLinks,
    response: definePage(packLinkResponse),
  },
  {
    method: 'post',
    path: '/accounting/pack-links',
    roles: FINANCE_ROLES,
    body: packLinkSchema,
    run: mailPackLink,
    response: packLinkResponse,
    getCreated: getPackLink,
    status: 201,
  },
  {
    method: 'post',
    path: '/accounting/pack-links/:id/revoke',
    roles: FINANCE_ROLES,
    run: revokePackLink,
    response: packLinkResponse,
  },
  {
    ...createPageRoute('/pay/pack/:token', downloadPack),
    send: sendStreamOrPage,
    contentTypes: ['application/zip'],
  },
];
