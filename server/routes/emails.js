import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  clientEmailSchema,
  documentEmailSchema,
  emailRetrySchema,
} from '@kaambahi/domain/schemas/emails';
import {
  emailClient,
  emailDocument,
  retryEmail,
} from '../operations/mail/clientEmails.js';

export const emailRoutes = [
  {
    method: 'post',
    path: '/documents/:id/email',
    roles: FINANCE_ROLES,
    body: documentEmailSchema,
    run: emailDocument,
    status: 201,
  },
  {
    method: 'post',
    path: '/clients/:id/email',
    roles: FINANCE_ROLES,
    body: clientEmailSchema,
    run: emailClient,
    status: 201,
  },
  {
    method: 'post',
    path: '/comments/:id/retry',
    roles: FINANCE_ROLES,
    body: emailRetrySchema,
    run: retryEmail,
  },
];
