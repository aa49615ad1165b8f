import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  adjustmentSchema,
  creditApplicationSchema,
  refundSchema,
  writeOffSchema,
} from '@kaambahi/domain/schemas/creditNotes';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {voidSchema} from '@kaambahi/domain/schemas/payments';
import {
  applyCredit,
  recordTds,
  refundCredit,
  voidAdjustment,
  writeOffBalance,
} from '../operations/ledger/adjustments.js';
import {getAdjustment, listAdjustments} from '../operations/ledger/reading.js';
import {createListQuery} from './listQuery.js';
import {allocationResponse} from './responses/ledger.js';
import {definePage} from './responses/values.js';

const adjustmentQuery = createListQuery({
  invoiceId: idField,
  creditNoteId: idField,
  clientId: idField,
  from: dateField,
  to: dateField,
});

export const adjustmentRoutes = [
  {
    method: 'get',
    path: '/adjustments',
    roles: FINANCE_ROLES,
    query: adjustmentQuery,
    run: listAdjustments,
    response: definePage(allocationResponse),
  },
  {
    method: 'post',
    path: '/credit-notes/:id/apply',
    pathIdName: 'creditNoteId',
    roles: FINANCE_ROLES,
    body: creditApplicationSchema,
    run: applyCredit,
    response: allocationResponse,
    getCreated: getAdjustment,
    status: 201,
  },
  {
    method: 'post',
    path: '/credit-notes/:id/refund',
    pathIdName: 'creditNoteId',
    roles: FINANCE_ROLES,
    body: refundSchema,
    run: refundCredit,
    response: allocationResponse,
    getCreated: getAdjustment,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/write-off',
    pathIdName: 'invoiceId',
    roles: ADMIN_ROLES,
    body: writeOffSchema,
    run: writeOffBalance,
    response: allocationResponse,
    getCreated: getAdjustment,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/tds',
    pathIdName: 'invoiceId',
    roles: FINANCE_ROLES,
    body: adjustmentSchema,
    run: recordTds,
    response: allocationResponse,
    getCreated: getAdjustment,
    status: 201,
  },
  {
    method: 'post',
    path: '/adjustments/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidAdjustment,
    response: allocationResponse,
  },
];
