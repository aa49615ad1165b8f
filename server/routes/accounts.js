import {
  codeRequestSchema,
  refreshSchema,
  setPasswordSchema,
  signInSchema,
} from '@kaambahi/domain/schemas/accounts';
import {PUBLIC, SIGNED_IN} from '../http/access.js';
import {requestCode} from '../operations/accounts/codes.js';
import {setPassword, signIn} from '../operations/accounts/passwords.js';
import {
  getSession,
  refreshSession,
  signOut,
} from '../operations/accounts/sessions.js';
import {sessionResponse, signInResponse} from './responses/members.js';
import {noContent} from './responses/values.js';

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    roles: PUBLIC,
    body: codeRequestSchema,
    run: requestCode,
    response: noContent,
  },
  {
    method: 'post',
    path: '/auth/password',
    roles: PUBLIC,
    body: setPasswordSchema,
    run: setPassword,
    response: signInResponse,
  },
  {
    method: 'post',
    path: '/auth/login',
    roles: PUBLIC,
    body: signInSchema,
    run: signIn,
    response: signInResponse,
  },
  {
    method: 'post',
    path: '/auth/refresh',
    roles: PUBLIC,
    body: refreshSchema,
    run: refreshSession,
    response: signInResponse,
  },
  {
    method: 'post',
    path: '/auth/logout',
    roles: SIGNED_IN,
    run: signOut,
    response: noContent,
  },
  {
    method: 'get',
    path: '/auth/session',
    roles: SIGNED_IN,
    run: getSession,
    response: sessionResponse,
  },
];
