import {PUBLIC} from '../http/access.js';
import {checkHealth} from '../operations/health.js';

export const systemRoutes = [
  {method: 'get', path: '/health', roles: PUBLIC, run: checkHealth},
];
