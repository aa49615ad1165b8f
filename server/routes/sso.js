import {ssoSchema} from '@kaambahi/domain/schemas/accounts';
import {PUBLIC} from '../http/access.js';
import {getAuthConfig, signInWithSso} from '../operations/accounts/sso.js';

export const ssoRoutes = [
  {method: 'get', path: '/auth/config', roles: PUBLIC, run: getAuthConfig},
  {
    method: 'post',
    path: '/auth/sso',
    roles: PUBLIC,
    body: ssoSchema,
    run: signInWithSso,
  },
];
