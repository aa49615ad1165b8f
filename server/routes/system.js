import {PUBLIC} from '../http/access.js';
import {getOpenApiDocument} from '../http/openApi.js';
import {checkHealth} from '../operations/health.js';
import {sendPage} from '../pages/layout.js';
import {showPrivacyPage} from '../pages/privacy.js';
import {healthResponse, openApiResponse} from './responses/common.js';

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    roles: PUBLIC,
    run: checkHealth,
    response: healthResponse,
  },
  {
    method: 'get',
    path: '/openapi.json',
    roles: PUBLIC,
    run: getOpenApiDocument,
    response: openApiResponse,
  },
  {
    method: 'get',
    path: '/privacy',
    roles: PUBLIC,
    run: showPrivacyPage,
    send: sendPage,
    contentTypes: ['text/html'],
  },
];
