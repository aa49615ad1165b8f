import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {runDailyJob} from '../../server/jobs/daily.js';
import {
  activateAccount,
  addMember,
  createAdmin,
  generateEmail,
} from '../support/accounts.js';
import {createDraft} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';
import {createTask} from '../support/work.js';

// The app sends a key with every write, so every response is stored.
const createKeyHeader = () => ({'Idempotency-Key': randomUUID()});

/** Uses most of the product as a new manager, and returns them with their personal texts. */
async function createBusyManager(server, admin) {
  const [formerName, name, note] = _.times(3, () => `Text ${randomUUID()}`);
  const email = generateEmail('leaver');
  await admin.post(
    '/members',
    {name: formerName, email, role: 'manager'},
    createKeyHeader(),
  );
  const manager = await activateAccount(server, email);
  const post = (path, body) => manager.post(path, body, createKeyHeader());
  await manager.patch('/profile', {name}, createKeyHeader());
  await runSql(server, "INSERT INTO sso_links VALUES ('issuer', $1, $2)", [
    email,
    manager.member.userId,
  ]);

  const task = await createTask(admin, {assigneeId: manager.member.id});
  await post('/comments', {
    parentType: 'task',
    parentId: task.id,
    body: 'Done',
  });
  const {weekId} = await post('/time-entries', {
    projectId: task.projectId,
    date: TODAY,
    minutes: 90,
    billable: true,
    note,
  });
  await post(`/timesheet-weeks/${weekId}/submit`);
  await admin.post(`/timesheet-weeks/${weekId}/approve`, {}, createKeyHeader());

  const draft = await createDraft(manager);
  await post(`/invoices/${draft.id}/issue`);
  await post(`/documents/${draft.id}/email`, {to: 'accounts@client.example'});
  return {manager, personalTexts: [formerName, name, email, note]};
}

/** Returns the tables, in any schema, with a row that contains one of `texts`. */
async function findTablesContaining(server, texts) {
  const tables = await runSql(
    server,
    `SELECT name, query_to_xml('TABLE ' || name, false, false, '')::text AS content
     FROM pg_tables, format('%I.%I', schemaname, tablename) AS name
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  return _.map(
    tables.filter(({content}) => texts.some(text => content.includes(text))),
    'name',
  );
}

describePostgres('erasure', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  async function eraseByDailyJob(api) {
    const {eraseAfter} = await api.post(
      '/deletion-requests',
      {},
      createKeyHeader(),
    );
    server.clock.setTime(eraseAfter);
    await runDailyJob(server.parts);
  }

  it("searches the job queue's tables too", async () => {
    await addMember(server, admin, 'member');

    const tableNames = await findTablesContaining(server, [admin.member.orgId]);

    assert.ok(tableNames.includes('pgboss.job'));
  });

  it('leaves no name, address or note in any table', async () => {
    const {manager, personalTexts} = await createBusyManager(server, admin);
    assert.deepEqual(await findTablesContaining(server, personalTexts), [
      'public.idempotency_keys',
      'public.mails',
      'public.members',
      'public.sso_links',
      'public.time_entries',
      'public.users',
    ]);

    await eraseByDailyJob(manager);

    assert.deepEqual(await findTablesContaining(server, personalTexts), []);
  });

  it('changes no invoice and no hour total', async () => {
    const {manager} = await createBusyManager(server, admin);
    const readLedger = () =>
      Promise.all([
        runSql(server, 'SELECT * FROM documents ORDER BY id'),
        runSql(
          server,
          'SELECT member_id, project_id, sum(minutes) FROM time_entries GROUP BY 1, 2 ORDER BY 1, 2',
        ),
      ]);
    // Delivering the manager's mail marks the invoice as sent.
    await waitUntil(async () =>
      _.isEmpty(
        await runSql(
          server,
          "SELECT id FROM documents WHERE send_status = 'not_sent'",
        ),
      ),
    );
    const expected = await readLedger();

    await eraseByDailyJob(manager);

    assert.deepEqual(await readLedger(), expected);
  });

  it('keeps one of five admins who all ask at once', async () => {
    const others = await Promise.all(
      _.times(4, () => addMember(server, admin, 'admin')),
    );

    const responses = await Promise.all(
      [admin, ...others].map(api => api.send('POST', '/deletion-requests')),
    );

    assert.deepEqual(_.countBy(responses, 'status'), {201: 4, 409: 1});
  });

  it('erases once when two servers run the task', async () => {
    const deletionRequest = await requestDeletion(
      admin,
      await addMember(server, admin, 'member'),
    );
    const {orgId, memberId} = deletionRequest;

    await Promise.all(_.times(2, () => runErasure(server, deletionRequest)));

    const events = await server.parts.store.history.listByRecord(
      orgId,
      memberId,
    );
    assert.equal(_.filter(events, {action: 'member_erased'}).length, 1);
  });

  it('either withdraws or erases when both happen at once', async () => {
    const leaver = await addMember(server, admin, 'member', {name: 'Meera'});
    const deletionRequest = await requestDeletion(admin, leaver);

    const [{status}] = await Promise.all([
      admin.send('DELETE', `/deletion-requests/${deletionRequest.id}`),
      runErasure(server, deletionRequest),
    ]);

    const {name} = await admin.get(`/members/${leaver.member.id}`);
    assert.equal(name, {204: 'Meera', 409: 'Former member'}[status]);
  });
});
