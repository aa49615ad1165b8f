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
import {countResponse} from './responses/common.js';
import {documentResponse} from './responses/documents.js';
import {
  commentResponse,
  mailResponse,
  mailStatusResponse,
} from './responses/messages.js';
import {definePage} from './responses/values.js';

export const emailRoutes = [
  {
    method: 'post',
    path: '/documents/:id/email',
    pathIdName: 'documentId',
    roles: FINANCE_ROLES,
    body: documentEmailRequestSchema,
    run: emailDocument,
    response: commentResponse,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/send-status',
    roles: FINANCE_ROLES,
    body: sendStatusSchema,
    run: updateSendStatus,
    response: documentResponse,
  },
  {
    method: 'post',
    path: '/receipts/:id/email',
    pathIdName: 'receiptId',
    roles: FINANCE_ROLES,
    body: receiptEmailSchema,
    run: emailReceipt,
    response: commentResponse,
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
    response: commentResponse,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/comments/:id/retry',
    roles: FINANCE_ROLES,
    body: emailRetrySchema,
    run: retryEmail,
    response: commentResponse,
  },
  {
    method: 'get',
    path: '/mails/undelivered',
    roles: FINANCE_ROLES,
    query: createListQuery({recipient: emailField}).omit({q: true}),
    run: listUndeliveredMails,
    response: definePage(mailResponse),
  },
  {
    method: 'post',
    path: '/mails/test',
    roles: ADMIN_ROLES,
    body: testMailSchema,
    run: sendTestMail,
    response: mailStatusResponse,
    getCreated: getMail,
    status: 201,
  },
  {
    method: 'post',
    path: '/mails/retry',
    roles: ADMIN_ROLES,
    run: retryDelayedMails,
    response: countResponse,
  },
  {
    method: 'get',
    path: '/mails/:id',
    roles: FINANCE_ROLES,
    run: getMail,
    response: mailResponse,
  },
  {
    method: 'post',
    path: '/mails/:id/retry',
    roles: FINANCE_ROLES,
    body: emailRetrySchema,
    run: retryMail,
    response: mailStatusResponse,
  },
  {
    method: 'post',
    path: '/mails/:id/withdraw',
    roles: FINANCE_ROLES,
    run: withdrawMail,
    response: mailStatusResponse,
  },
];
