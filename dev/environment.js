import pino from 'pino';
import {ROUTES} from '../server/routes/index.js';
import {createRuntime} from '../server/runtime.js';
import {cannedIdentityProvider} from './cannedSignOn.js';
import {seedDemoCompany} from './demo/index.js';
import {OWNER_EMAILS} from './demo/logins.js';
import {createMailbox} from './mailbox.js';
import {PANEL_ROUTES} from './panelRoutes.js';
import {startPreview} from './preview/server.js';

const HOST = '127.0.0.1';
const API_PORT = Number(process.env.PORT ?? 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

/** Starts the server and the browser preview over the given store parts. */
export async function startDevEnvironment(createStoreParts) {
  const logger = pino({level: 'warn'});
  const parts = {
    ...(await createStoreParts(logger)),
    mailer: createMailbox(),
    identityProvider: cannedIdentityProvider,
    clock: {getTime: () => new Date()},
    logger,
    settings: {
      ownerEmails: OWNER_EMAILS,
      mailFrom: 'Demo Accounts <accounts@demo.example>',
      publicUrl: `http://${HOST}:${API_PORT}`,
    },
  };
  const runtime = await createRuntime(parts, [...ROUTES, ...PANEL_ROUTES]);

  const organisations = await parts.store.organisations.listAll();
  if (organisations.length === 0) {
    await seedDemoCompany(runtime.parts);
  }

  const apiUrl = await runtime.start({host: HOST, port: API_PORT});
  const preview = await startPreview({port: PREVIEW_PORT, apiUrl});
  console.log(`Kaambahi is at ${preview.url} (API: ${apiUrl})`);
}
