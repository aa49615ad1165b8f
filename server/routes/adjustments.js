import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  creditApplicationSchema,
  refundSchema,
  writeOffSchema,
} from '@kaambahi/domain/schemas/creditNotes';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {voidSchema} from '@kaambahi/domain/schemas/payments';
import {
  applyCredit,
  listAdjustments,
  refundCredit,
  voidAdjustment,
  writeOffBalance,
} from '../operations/credits/adjustments.js';
import {createListQuery} from './listQuery.js';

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
  },
  {
    method: 'post',
    path: '/credit-notes/:id/apply',
    roles: FINANCE_ROLES,
    body: creditApplicationSchema,
    run: applyCredit,
    status: 201,
  },
  {
    method: 'post',
    path: '/credit-notes/:id/refund',
    roles: FINANCE_ROLES,
    body: refundSchema,
    run: refundCredit,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/write-off',
    roles: ADMIN_ROLES,
    body: writeOffSchema,
    run: writeOffBalance,
    status: 201,
  },
  {
    method: 'post',
    path: '/adjustments/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidAdjustment,
  },
];
