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

export const clientAccountRoutes = [
  {
    method: 'get',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: getAccountLink,
  },
  {
    method: 'post',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: getOrCreateAccountLink,
  },
  {
    method: 'delete',
    path: '/clients/:id/account-link',
    roles: FINANCE_ROLES,
    run: revokeAccountLink,
  },
  {
    method: 'post',
    path: '/comments/:id/reply',
    pathIdName: 'questionId',
    roles: FINANCE_ROLES,
    body: clientEmailSchema,
    run: replyToQuestion,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/comments/:id/resolve',
    roles: FINANCE_ROLES,
    run: resolveQuestion,
  },
  ...accountPageRoutes,
];
