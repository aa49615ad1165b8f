import {Refusal} from '@kaambahi/domain/refusals/index';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createErrorHandler} from './http/problems.js';
import {createRouter} from './http/router.js';

export function createApp(parts, routes) {
  const app = express();
  app.set('etag', false);
  app.use(helmet());
  app.use(compression());
  app.use((request, response, next) => {
    // Android would otherwise keep responses in its HTTP disk cache.
    response.set('Cache-Control', 'no-store');
    // Lets the app tell this server's responses from a proxy's or a captive portal's.
    response.set('Kaambahi-Api', '1');
    next();
  });

  app.use(createRouter(parts, routes));

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(createErrorHandler(parts.logger));
  return app;
}
