import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {createAdmin, PASSWORD} from '../support/accounts.js';
import {startTestServer} from '../support/server.js';
import {startSmtpServer} from '../support/smtpServer.js';
import {waitUntil} from '../support/waitUntil.js';

const PROJECT_DIRECTORY = new URL('../..', import.meta.url);
const REQUIRED_SETTINGS = [
  'DATABASE_URL',
  'OWNER_EMAILS',
  'SMTP_URL',
  'MAIL_FROM',
  'PUBLIC_URL',
];

describe('production entries', () => {
  let database;
  let smtp;

  before(async () => {
    database = await createTemporaryDatabase();
    smtp = await startSmtpServer();
  });

  after(async () => {
    await smtp.stop();
    await database.drop();
  });

  function startEntry(path, settings = {}, args = []) {
    const child = spawn(process.execPath, [path, ...args], {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        OWNER_EMAILS: 'owner@firm.example',
        SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
        MAIL_FROM: 'accounts@firm.example',
        PUBLIC_URL: 'https://firm.example',
        HOST: '127.0.0.1',
        PORT: '0',
        ...settings,
      },
    });
    const entry = {
      child,
      output: '',
      exitCode: once(child, 'close').then(([code]) => code),
    };
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        entry.output += chunk;
      });
    }
    return entry;
  }

  it('serves, then exits cleanly on SIGTERM', async t => {
    const entry = startEntry('server/main.js');
    t.after(() => entry.child.kill('SIGKILL'));
    const [url] = await waitUntil(() =>
      entry.output.match(/http:\/\/127\.0\.0\.1:\d+/),
    );
    assert.equal((await fetch(`${url}/health`)).status, 200);

    entry.child.kill('SIGTERM');

    assert.equal(await entry.exitCode, 0);
  });

  it('runs the daily job and exits', async () => {
    const entry = startEntry('server/daily.js');

    assert.equal(await entry.exitCode, 0);
    assert.match(entry.output, /Daily job finished/);
  });

  it("lets a locked-out new phone in by the operator's command", async t => {
    const server = await startTestServer();
    t.after(server.stop);
    const {email} = await createAdmin(server);
    const signIn = fields =>
      server.anonymous.send('POST', '/auth/login', {email, ...fields});
    const login = {password: PASSWORD, deviceToken: randomUUID()};
    await Promise.all(_.times(10, () => signIn({password: 'wrong'})));
    const shownId = _.last((await signIn(login)).body.detail.split('\n'));

    const entry = startEntry(
      'server/allowDevice.js',
      {DATABASE_URL: server.databaseUrl},
      [email, shownId.toLowerCase()],
    );

    assert.equal(await entry.exitCode, 0);
    assert.equal((await signIn(login)).status, 200);
  });

  it('allows no phone for an unknown address', async () => {
    const entry = startEntry('server/allowDevice.js', {}, [
      'nobody@firm.example',
      '0A1B-2C3D-4E5F-6071',
    ]);

    assert.equal(await entry.exitCode, 1);
    assert.match(entry.output, /No active member or owner/);
  });

  it('names every missing setting', async () => {
    const entry = startEntry(
      'server/main.js',
      Object.fromEntries(REQUIRED_SETTINGS.map(name => [name, ''])),
    );

    assert.equal(await entry.exitCode, 1);
    assert.deepEqual(entry.output.match(/(?<=at )[A-Z_]+/g), REQUIRED_SETTINGS);
  });

  it('names invalid settings without printing their values', async () => {
    const entry = startEntry('server/main.js', {
      SMTP_URL: 'user:secret@host',
      PORT: '70000',
    });

    assert.equal(await entry.exitCode, 1);
    assert.deepEqual(entry.output.match(/(?<=at )[A-Z_]+/g), [
      'SMTP_URL',
      'PORT',
    ]);
    assert.doesNotMatch(entry.output, /secret/);
  });

  it('explains an unusable database in one line', async () => {
    const url = new URL(database.url);
    url.pathname += '_missing';
    const entry = startEntry('server/main.js', {DATABASE_URL: url.href});

    assert.equal(await entry.exitCode, 1);
    assert.match(entry.output, /^.*DATABASE_URL.*does not exist.*\n$/);
  });
});
