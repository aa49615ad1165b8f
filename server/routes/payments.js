import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {
  paymentSchema,
  unapplySchema,
  voidSchema,
} from '@kaambahi/domain/schemas/payments';
import {recordPayment} from '../operations/ledger/payments.js';
import {getPayment, listPayments} from '../operations/ledger/reading.js';
import {unapplyPayment, voidPayment} from '../operations/ledger/voids.js';
import {createListQuery} from './listQuery.js';
import {allocationResponse} from './responses/ledger.js';
import {definePage} from './responses/values.js';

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
    response: definePage(allocationResponse),
  },
  {
    method: 'post',
    path: '/payments',
    roles: FINANCE_ROLES,
    body: paymentSchema,
    run: recordPayment,
    response: allocationResponse,
    getCreated: getPayment,
    status: 201,
  },
  {
    method: 'get',
    path: '/payments/:id',
    roles: FINANCE_ROLES,
    run: getPayment,
    response: allocationResponse,
  },
  {
    method: 'post',
    path: '/payments/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidPayment,
    response: allocationResponse,
  },
  {
    method: 'post',
    path: '/payments/:id/unapply',
    roles: FINANCE_ROLES,
    body: unapplySchema,
    run: unapplyPayment,
    response: allocationResponse,
  },
];
