import {simpleParser} from 'mailparser';
import {createTemporaryDatabase} from '../../../dev/databases.js';
import {generateGstin, PASSWORD} from '../../support/accounts.js';
import {createApiClient} from '../../support/apiClient.js';
import {startSmtpServer} from '../../support/smtpServer.js';
import {waitUntil} from '../../support/waitUntil.js';
import {startDatabaseProxy} from './databaseProxy.js';
import {startServerProcess} from './serverProcess.js';

export const OWNER_EMAIL = 'owner@firm.example';

/** Production servers read the system clock, so documents need a date in its past. */
export const PAST_DATE = '2025-04-01';

/** Creates an empty database behind a proxy, and a mail server, for production servers to share. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const smtp = await startSmtpServer();
  const serverStarts = [];

  return {
    databaseUrl: database.url,
    proxy,
    smtp,

    startServer(settings, command) {
      const serverStart = startServerProcess(
        {
          DATABASE_URL: proxy.url,
          OWNER_EMAILS: OWNER_EMAIL,
          SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
          MAIL_FROM: 'accounts@firm.example',
          PUBLIC_URL: 'https://firm.example',
          ...settings,
        },
        command,
      );
      serverStarts.push(serverStart);
      return serverStart;
    },

    async stop() {
      for (const {value: server} of await Promise.allSettled(serverStarts)) {
        await server?.killProcess();
      }
      proxy.stop();
      await smtp.stop();
      await database.drop();
    },
  };
}

/** Sets up the organisation from a mailed code, and returns its admin's API client. */
export async function setUpOrganisation({smtp}, server) {
  const anonymous = createApiClient(server.url);
  await anonymous.post('/auth/code', {email: OWNER_EMAIL});
  const {source} = await waitUntil(() => smtp.messages[0]);
  const [code] = (await simpleParser(source)).text.match(/\d{8}/);
  const session = await anonymous.post('/auth/password', {
    email: OWNER_EMAIL,
    code,
    password: PASSWORD,
  });
  const admin = createApiClient(server.url, session);
  await admin.post('/organisation', {
    name: 'Test Studio LLP',
    gstin: generateGstin('29'),
    stateCode: '29',
    address: '1 MG Road',
  });
  return admin;
}
