import {PUBLIC} from '../http/access.js';
import {getOpenApiDocument} from '../http/openApi.js';
import {checkHealth} from '../operations/health.js';

export const systemRoutes = [
  {method: 'get', path: '/health', roles: PUBLIC, run: checkHealth},
  {
    method: 'get',
    path: '/openapi.json',
    roles: PUBLIC,
    run: getOpenApiDocument,
  },
];
