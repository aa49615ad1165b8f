import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {clientEmailSchema} from '@kaambahi/domain/schemas/emails';
import {
  getAccountLink,
  getOrCreateAccountLink,
  revokeAccountLink,
} from '../operations/clientAccounts/links.js';
import {
  replyToQuestion,
  resolveQuestion,
} from '../operations/clientAccounts/questions.js';
import {getComment} from '../operations/comments.js';
import {accountPageRoutes} from './accountPages.js';
import {accountLinkResponse} from './responses/clients.js';
import {linkResponse} from './responses/common.js';
import {commentResponse} from './responses/messages.js';
import {noContent} from './responses/values.js';

export const clientAccountRoutes = [
  {
    method: 'get',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: getAccountLink,
    response: accountLinkResponse,
  },
  {
    method: 'post',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: getOrCreateAccountLink,
    response: linkResponse,
  },
  {
    method: 'delete',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: revokeAccountLink,
    response: noContent,
  },
  {
    method: 'post',
    path: '/comments/:id/reply',
    pathIdName: 'questionId',
    roles: FINANCE_ROLES,
    body: clientEmailSchema,
    run: replyToQuestion,
    response: commentResponse,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/comments/:id/resolve',
    roles: FINANCE_ROLES,
    run: resolveQuestion,
    response: commentResponse,
  },
  ...accountPageRoutes,
];
