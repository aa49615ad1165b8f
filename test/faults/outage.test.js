import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, it} from 'node:test';
import {createDraft, createInvoice} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {waitUntil} from '../support/waitUntil.js';
import {COMMIT_MESSAGE} from './support/databaseProxy.js';
import {
  createDeployment,
  PAST_DATE,
  setUpOrganisation,
} from './support/deployment.js';
import {lockDocument} from './support/locks.js';

const UNAVAILABLE = {status: 503, code: 'service_unavailable'};
const TEST_OPTIONS = {timeout: 45_000};

describe('database faults', () => {
  let deployment;
  let server;
  let admin;

  before(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer({
      DATABASE_TIMEOUT_SECONDS: '3',
    });
    // The daily job runs at start, and its queries could trigger a fault meant for a request.
    await waitUntil(async () => {
      const rows = await runSql(
        deployment,
        "SELECT FROM pgboss.job WHERE name = 'daily' AND state = 'completed'",
      );
      return rows.length > 0;
    });
    admin = await setUpOrganisation(deployment, server);
  });

  after(() => deployment.stop());

  const createPastDraft = () => createDraft(admin, {date: PAST_DATE});
  const issueDraft = ({id}, headers) =>
    admin.post(`/invoices/${id}/issue`, {}, headers);
  const isHealthy = async () =>
    (await admin.send('GET', '/health')).status === 200;

  async function endOutage() {
    deployment.proxy.endOutage();
    await waitUntil(isHealthy);
  }

  for (const [method, path, body] of [
    ['GET', '/health'],
    ['GET', '/clients'],
    ['POST', '/clients', {name: 'Kaveri Organics', stateCode: '29'}],
    ['POST', '/auth/login', {email: 'owner@firm.example', password: 'secret'}],
  ]) {
    it(`answers ${method} ${path} with 503 during an outage`, async t => {
      t.after(endOutage);
      deployment.proxy.startOutage();

      assert.equal((await admin.send(method, path, body)).status, 503);
    });
  }

  it('accepts writes and runs jobs again after an outage', async () => {
    const to = 'recovered@client.example';
    deployment.proxy.startOutage();
    assert.equal(await isHealthy(), false);
    await endOutage();

    const invoice = await createInvoice(admin, {date: PAST_DATE});
    await admin.post(`/documents/${invoice.id}/email`, {to});

    await waitUntil(() =>
      deployment.smtp.messages.some(message => message.to === to),
    );
  });

  it('answers 503 when the connection drops while a job is enqueued', async () => {
    const invoice = await createInvoice(admin, {date: PAST_DATE});
    deployment.proxy.dropAfterQuery('INSERT INTO pgboss.job');

    await assert.rejects(
      admin.post(`/documents/${invoice.id}/email`, {to: 'a@client.example'}),
      UNAVAILABLE,
    );
  });

  it('aborts and logs a download whose connection drops', async () => {
    deployment.proxy.dropAfterQuery('SELECT * FROM billed_time');

    await assert.rejects(admin.get('/export'), {message: 'terminated'});

    await server.waitForLog('GET /export failed');
  });

  it('answers a lost COMMIT response with 503, and its retry with the result', async () => {
    const draft = await createPastDraft();
    const headers = {'Idempotency-Key': randomUUID()};
    deployment.proxy.dropAfterQuery(COMMIT_MESSAGE);

    await assert.rejects(issueDraft(draft, headers), UNAVAILABLE);

    const number = await waitUntil(
      async () => (await admin.get(`/documents/${draft.id}`)).number,
    );
    assert.equal((await issueDraft(draft, headers)).number, number);
  });

  it('answers 503 when COMMIT fails with an internal database error', async t => {
    await runSql(
      deployment,
      `CREATE FUNCTION raise_internal_error() RETURNS trigger LANGUAGE plpgsql
         AS $$ BEGIN RAISE internal_error; END $$;
       CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON clients
         INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_internal_error()`,
    );
    t.after(() => runSql(deployment, 'DROP TRIGGER fail_commit ON clients'));

    await assert.rejects(createPastDraft(), UNAVAILABLE);
  });

  it(
    'answers 503 when a connection stops responding',
    TEST_OPTIONS,
    async () => {
      const draft = await createPastDraft();
      deployment.proxy.blackholeAfterQuery(draft.id);

      await assert.rejects(admin.get(`/documents/${draft.id}`), UNAVAILABLE);
    },
  );

  it(
    'releases the locks of a transaction whose connection stopped responding',
    TEST_OPTIONS,
    async () => {
      const draft = await createPastDraft();
      const key = randomUUID();
      const sendIssue = () =>
        admin.send(
          'POST',
          `/invoices/${draft.id}/issue`,
          {},
          {'Idempotency-Key': key},
        );
      deployment.proxy.blackholeAfterQuery(key);
      assert.equal((await sendIssue()).status, 503);

      await waitUntil(async () => (await sendIssue()).status === 200);
    },
  );

  it(
    'stops waiting for a lock that is never released',
    TEST_OPTIONS,
    async t => {
      const draft = await createPastDraft();
      const lock = await lockDocument(deployment, draft);
      t.after(lock.releaseLock);

      await assert.rejects(issueDraft(draft), UNAVAILABLE);

      assert.equal(await lock.hasBlockedQuery(), false);
    },
  );
});
