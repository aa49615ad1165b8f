import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  cancellationSchema,
  issueSchema,
} from '@kaambahi/domain/schemas/documents';
import {
  cancelInvoice,
  issueInvoice,
  reviseInvoice,
} from '../operations/documents/invoices.js';

export const invoiceRoutes = [
  {
    method: 'post',
    path: '/invoices/:id/issue',
    roles: FINANCE_ROLES,
    body: issueSchema,
    run: issueInvoice,
  },
  {
    method: 'post',
    path: '/invoices/:id/cancel',
    roles: FINANCE_ROLES,
    body: cancellationSchema,
    run: cancelInvoice,
  },
  {
    method: 'post',
    path: '/invoices/:id/revise',
    roles: FINANCE_ROLES,
    body: cancellationSchema,
    run: reviseInvoice,
    status: 201,
  },
];
