import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  clientEmailSchema,
  documentEmailRequestSchema,
  emailRetrySchema,
  receiptEmailSchema,
  sendStatusSchema,
  testMailSchema,
} from '@kaambahi/domain/schemas/emails';
import {emailField} from '@kaambahi/domain/schemas/fields';
import {getComment} from '../operations/comments.js';
import {updateSendStatus} from '../operations/documents/sending.js';
import {
  emailClient,
  emailDocument,
  emailReceipt,
  retryEmail,
} from '../operations/mail/clientEmails.js';
import {
  getMail,
  listUndeliveredMails,
  retryDelayedMails,
  retryMail,
  sendTestMail,
  withdrawMail,
} from '../operations/mail/undelivered.js';
import {createListQuery} from './listQuery.js';

export const emailRoutes = [
  {
    method: 'post',
    path: '/documents/:id/email',
    pathIdName: 'documentId',
    roles: FINANCE_ROLES,
    body: documentEmailRequestSchema,
    run: emailDocument,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/send-status',
    roles: FINANCE_ROLES,
    body: sendStatusSchema,
    run: updateSendStatus,
  },
  {
    method: 'post',
    path: '/receipts/:id/email',
    pathIdName: 'receiptId',
    roles: FINANCE_ROLES,
    body: receiptEmailSchema,
    run: emailReceipt,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/clients/:id/email',
    pathIdName: 'clientId',
    roles: FINANCE_ROLES,
    body: clientEmailSchema,
    run: emailClient,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/comments/:id/retry',
    roles: FINANCE_ROLES,
    body: emailRetrySchema,
    run: retryEmail,
  },
  {
    method: 'get',
    path: '/mails/undelivered',
    roles: FINANCE_ROLES,
    query: createListQuery({recipient: emailField}).omit({q: true}),
    run: listUndeliveredMails,
  },
  {
    method: 'post',
    path: '/mails/test',
    roles: ADMIN_ROLES,
    body: testMailSchema,
    run: sendTestMail,
    getCreated: getMail,
    status: 201,
  },
  {
    method: 'post',
    path: '/mails/retry',
    roles: ADMIN_ROLES,
    run: retryDelayedMails,
  },
  {method: 'get', path: '/mails/:id', roles: FINANCE_ROLES, run: getMail},
  {
    method: 'post',
    path: '/mails/:id/retry',
    roles: FINANCE_ROLES,
    body: emailRetrySchema,
    run: retryMail,
  },
  {
    method: 'post',
    path: '/mails/:id/withdraw',
    roles: FINANCE_ROLES,
    run: withdrawMail,
  },
];
