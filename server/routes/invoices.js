import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  cancellationSchema,
  invoiceIssueSchema,
  revisionSchema,
} from '@kaambahi/domain/schemas/documents';
import {
  cancelInvoice,
  reviseInvoice,
} from '../operations/documents/invoices.js';
import {issueWithFollowUp} from '../operations/documents/issuing.js';
import {getDocument} from '../operations/documents/reading.js';
import {documentResponse} from './responses/documents.js';

export const invoiceRoutes = [
  {
    method: 'post',
    path: '/invoices/:id/issue',
    roles: FINANCE_ROLES,
    body: invoiceIssueSchema,
    run: issueWithFollowUp,
    response: documentResponse,
    getCurrent: getDocument,
  },
  {
    method: 'post',
    path: '/invoices/:id/cancel',
    roles: FINANCE_ROLES,
    body: cancellationSchema,
    run: cancelInvoice,
    response: documentResponse,
  },
  {
    method: 'post',
    path: '/invoices/:id/revise',
    pathIdName: 'invoiceId',
    roles: FINANCE_ROLES,
    body: revisionSchema,
    run: reviseInvoice,
    response: documentResponse,
    getCreated: getDocument,
    status: 201,
  },
];
