import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {after, before, describe, it} from 'node:test';
import {createTemporaryDatabase} from '../../dev/databases.js';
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

  function startEntry(path, settings = {}) {
    const child = spawn(process.execPath, [path], {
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
