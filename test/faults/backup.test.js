import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, describe, it} from 'node:test';
import {promisify} from 'node:util';
import {PASSWORD} from '../support/accounts.js';
import {createApiClient} from '../support/apiClient.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {waitUntil} from '../support/waitUntil.js';
import {
  createDeployment,
  OWNER_EMAIL,
  PAST_DATE,
  setUpOrganisation,
} from './support/deployment.js';

const MANUAL_URL = new URL(
  '../../docs/operators/deployment.md',
  import.meta.url,
);

/** Runs the first shell block under the manual's `heading`. */
async function runDocumentedCommands(heading, directory, variables) {
  const manual = await readFile(MANUAL_URL, 'utf8');
  const [, section] = manual.split(`\n## ${heading}\n`);
  const [, commands] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-euc', commands], {
    cwd: directory,
    env: {...process.env, ...variables},
  });
}

const signIn = ({url}) =>
  createApiClient(url).post('/auth/login', {
    email: OWNER_EMAIL,
    password: PASSWORD,
  });

describe('the documented backup and restore', () => {
  let directory;
  let original;
  let restored;
  let invoice;
  let logoUrl;
  let logoBytes;
  let pdfUrl;
  let dumpedSession;
  let restoredServer;
  let restoredAdmin;

  before(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'kaambahi-backup-'));
    original = await createDeployment();
    restored = await createDeployment();
    const originalServer = await original.startServer();
    const admin = await setUpOrganisation(original, originalServer);
    dumpedSession = await signIn(originalServer);
    logoUrl = await uploadFile(admin, PNG_BYTES);
    pdfUrl = await uploadFile(admin, PDF_BYTES);
    await admin.patch('/organisation', {logoUrl});
    logoBytes = await admin.get(logoUrl);
    const {id} = await createInvoice(admin, {date: PAST_DATE});
    await recordPayment(admin, {id}, {amount: 1000, date: PAST_DATE});
    invoice = await admin.get(`/documents/${id}`);

    await runDocumentedCommands('Backup', directory, {
      DATABASE_URL: original.databaseUrl,
    });
    await runDocumentedCommands('Restore', directory, {
      RESTORE_URL: restored.databaseUrl,
    });
    restoredServer = await restored.startServer();
    restoredAdmin = createApiClient(
      restoredServer.url,
      await signIn(restoredServer),
    );
  });

  after(async () => {
    await original.stop();
    await restored.stop();
    await rm(directory, {recursive: true});
  });

  it('keeps a partially paid invoice', async () => {
    assert.deepEqual(
      await restoredAdmin.get(`/documents/${invoice.id}`),
      invoice,
    );
  });

  it('keeps the bytes of uploaded media', async () => {
    assert.deepEqual(await restoredAdmin.get(logoUrl), logoBytes);
    assert.deepEqual(await restoredAdmin.get(pdfUrl), PDF_BYTES);
  });

  it('continues the numbering', async () => {
    const {number} = await createInvoice(restoredAdmin, {date: PAST_DATE});

    assert.equal(number, 'INV/25-26/0002');
  });

  it('keeps issued invoices immutable', async () => {
    await assert.rejects(
      runSql(restored, "UPDATE documents SET terms = 'Changed'"),
      /is immutable/,
    );
  });

  it('revokes the access tokens in the dump', async () => {
    const client = createApiClient(restoredServer.url, dumpedSession);

    assert.equal((await client.send('GET', '/organisation')).status, 401);
  });

  it('revokes the refresh tokens in the dump', async () => {
    const {status} = await createApiClient(restoredServer.url).send(
      'POST',
      '/auth/refresh',
      {refreshToken: dumpedSession.refreshToken},
    );

    assert.equal(status, 401);
  });

  it('leaves a working job queue', async () => {
    await restoredAdmin.post(`/documents/${invoice.id}/email`, {
      to: 'accounts@client.example',
    });

    const {source} = await waitUntil(() => restored.smtp.messages[0]);
    assert.match(source, /application\/pdf/);
  });
});
