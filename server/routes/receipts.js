import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {voidSchema} from '@kaambahi/domain/schemas/payments';
import {receiptSchema} from '@kaambahi/domain/schemas/receipts';
import {
  getReceipt,
  recordReceipt,
  voidReceipt,
} from '../operations/receipts.js';

export const receiptRoutes = [
  {
    method: 'post',
    path: '/receipts',
    roles: FINANCE_ROLES,
    body: receiptSchema,
    run: recordReceipt,
    status: 201,
  },
  {method: 'get', path: '/receipts/:id', roles: FINANCE_ROLES, run: getReceipt},
  {
    method: 'post',
    path: '/receipts/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidReceipt,
  },
];
