import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, it} from 'node:test';
import {promisify} from 'node:util';
import {createApiClient} from '../support/apiClient.js';
import {startSmtpServer} from '../support/smtpServer.js';
import {waitUntil} from '../support/waitUntil.js';
import {createDeployment} from './support/deployment.js';

const USERNAME = 'accounts@firm.example';
const PASSWORD = 'p@ss/word:1';
const OWNER_EMAIL = 'founder@firm.example';
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

const requestCode = server =>
  createApiClient(server.url).post('/auth/code', {email: OWNER_EMAIL});

const buildRefusal = (responseCode, message) => (input, session, callback) =>
  callback(Object.assign(new Error(message), {responseCode}));

describe('a production server with an SMTP login', {timeout: 180_000}, () => {
  let deployment;
  let certificateDirectory;

  before(async () => {
    deployment = await createDeployment();
    certificateDirectory = await mkdtemp(join(tmpdir(), 'kaambahi-smtp-'));
    await promisify(execFile)('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
      cwd: certificateDirectory,
    });
  });

  after(async () => {
    await deployment.stop();
    await rm(certificateDirectory, {recursive: true});
  });

  async function startServers(testContext, {smtpOptions = {}, settings} = {}) {
    const certificatePath = join(certificateDirectory, 'cert.pem');
    const smtp = await startSmtpServer({
      key: await readFile(join(certificateDirectory, 'key.pem')),
      cert: await readFile(certificatePath),
      disabledCommands: [],
      authOptional: false,
      ...smtpOptions,
    });
    const protocol = smtpOptions.secure ? 'smtps' : 'smtp';
    const login = [USERNAME, PASSWORD].map(encodeURIComponent).join(':');
    const server = await deployment.startServer({
      OWNER_EMAILS: OWNER_EMAIL,
      SMTP_URL: `${protocol}://${login}@127.0.0.1:${smtp.port}`,
      NODE_EXTRA_CA_CERTS: certificatePath,
      ...settings,
    });
    testContext.after(() => server.killProcess().then(smtp.stop));
    return {smtp, server};
  }

  for (const [name, secure] of [
    ['STARTTLS', false],
    ['implicit TLS', true],
  ]) {
    it(`mails the owner's code over ${name}`, async testContext => {
      const {smtp, server} = await startServers(testContext, {
        smtpOptions: {secure},
      });
      await server.waitForLog('SMTP check passed');

      await requestCode(server);

      assert.equal((await waitUntil(() => smtp.messages[0])).to, OWNER_EMAIL);
      assert.deepEqual(smtp.logins.at(-1), {
        username: USERNAME,
        password: PASSWORD,
        isSecure: true,
      });
    });
  }

  it('logs a refused login at start', async testContext => {
    const {server} = await startServers(testContext, {
      smtpOptions: {onAuth: buildRefusal(535, 'Wrong password')},
    });

    assert.match(
      await server.waitForLog('SMTP check failed'),
      /settings_refused.*535 Wrong password/,
    );
  });

  it('logs an untrusted certificate, and sends it no password', async testContext => {
    const {smtp, server} = await startServers(testContext, {
      settings: {NODE_EXTRA_CA_CERTS: ''},
    });

    assert.match(
      await server.waitForLog('SMTP check failed'),
      /connection_failed.*self.signed certificate/,
    );
    assert.deepEqual(smtp.logins, []);
  });

  it('logs the reply that refused a sign-in code', async testContext => {
    const {server} = await startServers(testContext, {
      smtpOptions: {onRcptTo: buildRefusal(554, 'Relay access denied')},
    });

    await requestCode(server);

    assert.match(
      await server.waitForLog('sign-in code failed'),
      /settings_refused.*554 Relay access denied/,
    );
  });
});
