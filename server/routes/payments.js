import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {paymentSchema, voidSchema} from '@kaambahi/domain/schemas/payments';
import {
  getPayment,
  listPayments,
  recordPayment,
  voidPayment,
} from '../operations/payments.js';
import {createListQuery} from './listQuery.js';

const paymentQuery = createListQuery({
  invoiceId: idField,
  clientId: idField,
  receiptId: idField,
  from: dateField,
  to: dateField,
});

export const paymentRoutes = [
  {
    method: 'get',
    path: '/payments',
    roles: FINANCE_ROLES,
    query: paymentQuery,
    run: listPayments,
  },
  {
    method: 'post',
    path: '/payments',
    roles: FINANCE_ROLES,
    body: paymentSchema,
    run: recordPayment,
    status: 201,
  },
  {method: 'get', path: '/payments/:id', roles: FINANCE_ROLES, run: getPayment},
  {
    method: 'post',
    path: '/payments/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidPayment,
  },
];
