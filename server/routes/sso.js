import {ssoSchema} from '@kaambahi/domain/schemas/accounts';
import {PUBLIC} from '../http/access.js';
import {getAuthConfig, signInWithSso} from '../operations/accounts/sso.js';
import {authConfigResponse, signInResponse} from './responses/members.js';

export const ssoRoutes = [
  {
    method: 'get',
    path: '/auth/config',
    roles: PUBLIC,
    run: getAuthConfig,
    response: authConfigResponse,
  },
  {
    method: 'post',
    path: '/auth/sso',
    roles: PUBLIC,
    body: ssoSchema,
    run: signInWithSso,
    response: signInResponse,
  },
];
