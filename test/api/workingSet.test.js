import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, it} from 'node:test';
import {
  BUCKET_COUNT,
  getBucketIndex,
  MAX_WORKING_SET_BYTES,
} from '@kaambahi/domain/sync';
import _ from 'lodash';
import pg from 'pg';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {createClient, createInvoice} from '../support/billing.js';
import {describeApi, describePostgres} from '../support/suites.js';
import {createProject, createTask} from '../support/work.js';

/** Returns a function that syncs `resource`, and remembers the digests as a phone does. */
function createSync(api, resource, {filters = [{limit: 100}], ids = []} = {}) {
  const digests = Array(BUCKET_COUNT).fill('');

  return async function syncResource() {
    const query = new URLSearchParams({
      filters: JSON.stringify(filters),
      ids,
      digests,
    });
    const {buckets, positions} = await api.get(`/sync/${resource}?${query}`);
    buckets.forEach(({index, digest}) => {
      digests[index] = digest;
    });
    return {buckets, positions, records: _.flatMap(buckets, 'records')};
  };
}

const createClients = (admin, names) =>
  Promise.all(names.map(name => createClient(admin, {name})));

describeApi('the working set of a resource', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('sends no bucket when nothing has changed', async () => {
    await createClients(admin, ['Asha', 'Bela']);
    const syncClients = createSync(admin, 'clients');
    await syncClients();

    assert.deepEqual((await syncClients()).buckets, []);
  });

  it('sends only the bucket of a changed record', async () => {
    const [{id}] = await createClients(admin, ['Asha', 'Bela', 'Charu']);
    const syncClients = createSync(admin, 'clients');
    await syncClients();

    await admin.patch(`/clients/${id}`, {contactName: 'Meera'});

    assert.deepEqual(_.map((await syncClients()).buckets, 'index'), [
      getBucketIndex(id),
    ]);
  });

  it('sends a record whose derived field has changed', async () => {
    const {id} = await createClient(admin);
    const syncClients = createSync(admin, 'clients');
    await syncClients();

    await createInvoice(admin, {clientId: id});

    assert.equal((await syncClients()).records[0].balanceDue, '2360.00');
  });

  it('sends the emptied bucket of a deleted record', async () => {
    const {id} = await createTask(admin);
    const syncTasks = createSync(admin, 'tasks');
    await syncTasks();

    await admin.delete(`/tasks/${id}`);

    assert.deepEqual((await syncTasks()).buckets, [
      {index: getBucketIndex(id), digest: '', records: []},
    ]);
  });

  it('holds a record once when two filters select it', async () => {
    await createClient(admin);
    const filters = [{limit: 5}, {archived: false, limit: 5}];

    const {records} = await createSync(admin, 'clients', {filters})();

    assert.equal(records.length, 1);
  });

  it('adds records by id, and skips one that is not found', async () => {
    const {id} = await createClient(admin);
    const selection = {filters: [], ids: [id, randomUUID()]};

    const {records} = await createSync(admin, 'clients', selection)();

    assert.deepEqual(_.map(records, 'id'), [id]);
  });

  it('reports a list that it holds whole', async () => {
    await createClients(admin, ['Asha', 'Bela']);
    const filters = [{limit: 2}];

    const {positions} = await createSync(admin, 'clients', {filters})();

    assert.deepEqual(positions, [{next: null}]);
  });

  it('gives the cursor that continues a longer list', async () => {
    await createClients(admin, ['Asha', 'Bela', 'Charu']);
    const filters = [{limit: 2}];

    const {positions} = await createSync(admin, 'clients', {filters})();

    const {items} = await admin.get(`/clients?after=${positions[0].next}`);
    assert.deepEqual(_.map(items, 'name'), ['Charu']);
  });

  it('ends a list at the last record that fits the size limit', async () => {
    const {id: projectId} = await createProject(admin);
    // Each takes 30,000 bytes and a little more.
    const description = 'क'.repeat(10_000);
    const fittingCount = Math.floor(MAX_WORKING_SET_BYTES / 30_500);
    const tasks = [];
    for (const order of _.range(fittingCount + 1)) {
      tasks.push(await createTask(admin, {projectId, description, order}));
    }

    const {records, positions} = await createSync(admin, 'tasks')();

    assert.equal(records.length, fittingCount);
    assert.equal(positions[0].lastRecord.id, tasks.at(-2).id);
  });

  it('refuses a list that the role may not read', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(createSync(member, 'documents')(), {status: 403});
  });

  it('answers 404 for a route that is not a list', () =>
    assert.rejects(createSync(admin, 'organisation')(), {status: 404}));

  it('refuses filters that are not JSON', () =>
    assertFieldError(admin.get('/sync/clients?filters=archived'), 'filters'));
});

describePostgres('the working set beside an open transaction', server => {
  it('sends a change that commits after a later one was synced', async test => {
    const admin = await createAdmin(server);
    const [early, late] = await createClients(admin, ['Asha', 'Bela']);
    const syncClients = createSync(admin, 'clients');
    const transaction = new pg.Client(server.databaseUrl);
    await transaction.connect();
    test.after(() => transaction.end());
    await transaction.query('BEGIN');
    await transaction.query("UPDATE clients SET name = 'Anita' WHERE id = $1", [
      early.id,
    ]);
    await admin.patch(`/clients/${late.id}`, {name: 'Bina'});
    await syncClients();

    await transaction.query('COMMIT');

    assert.ok(_.some((await syncClients()).records, {name: 'Anita'}));
  });
});
