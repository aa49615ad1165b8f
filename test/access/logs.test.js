import assert from 'node:assert/strict';
import {afterEach, beforeEach, describe, it} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {
  createAdmin,
  PASSWORD,
  readMailedCode,
  requestCode,
} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {startTestServer} from '../support/server.js';
import {waitUntil} from '../support/waitUntil.js';

const NEW_PASSWORD = 'another long password';

describe('the log at its most verbose level', () => {
  let server;
  let log;
  let admin;
  let link;
  let secrets;

  beforeEach(async () => {
    log = '';
    const logger = pino({level: 'trace'}, {write: line => (log += line)});
    server = await startTestServer({logger});
    admin = await createAdmin(server, PAYMENT_DETAILS);
    link = await createLink(admin, await createInvoice(admin));
    secrets = [
      PASSWORD,
      NEW_PASSWORD,
      '$argon2',
      admin.accessToken,
      ...admin.refreshToken.split('.'),
      readMailedCode(server, admin.email),
      _.last(link.url.split('/')),
    ];
  });

  afterEach(() => server.stop());

  const assertNoSecretLogged = () =>
    assert.deepEqual(
      secrets.filter(secret => log.includes(secret)),
      [],
    );

  /** Makes every request that carries a secret, whatever its outcome. */
  async function sendSecrets() {
    const {email, refreshToken} = admin;
    const code = await requestCode(server, email);
    secrets.push(code);
    await submitReport(link);
    await admin.send('GET', `${new URL(link.url).pathname}/pdf`);
    await admin.send('GET', `${new URL(link.url).pathname}/logo`);
    await admin.send('POST', '/auth/login', {email, password: PASSWORD});
    await admin.send('POST', '/auth/login', `{"password": "${PASSWORD}"`);
    await admin.send('PATCH', '/auth/password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
    await admin.send('POST', '/auth/refresh', {refreshToken});
    await admin.send('POST', '/auth/password', {
      email,
      code,
      password: PASSWORD,
    });
  }

  it('holds no secret of a request that is answered', async () => {
    await sendSecrets();

    assertNoSecretLogged();
  });

  it('holds no secret of a request that fails in the database', async () => {
    // PostgreSQL quotes the whole row in the detail of a constraint violation.
    await runSql(
      server,
      `ALTER TABLE users ADD CHECK (false) NOT VALID;
       ALTER TABLE sessions ADD CHECK (false) NOT VALID;
       ALTER TABLE payment_links RENAME TO missing_links`,
    );

    await sendSecrets();

    assert.match(log, /\/logo failed[^]*POST \/auth\/password failed/);
    assertNoSecretLogged();
  });

  it('holds no code when the mail server quotes the message in its error', async t => {
    t.mock.method(server.mailbox, 'sendMail', async ({text}) => {
      secrets.push(text.match(/\d{8}/)[0]);
      throw Object.assign(new Error(`Rejected: ${text}`), {code: 'EMESSAGE'});
    });

    await server.anonymous.post('/auth/code', {email: admin.email});

    await waitUntil(() => log.includes('sign-in code failed'));
    assertNoSecretLogged();
  });
});
