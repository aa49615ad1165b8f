import assert from 'node:assert/strict';
import {afterEach, beforeEach, it, mock} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {buildStatement, sendStatement} from '../support/bank.js';
import {createClient, createDraft} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {holdLock, listBlockedStatements} from '../support/locks.js';
import {createDebtor, sendReminder} from '../support/reminders.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

// More than the pool has connections.
const WRITER_COUNT = 12;

const LIST_IDLE_TRANSACTIONS = `
  SELECT query FROM pg_stat_activity
  WHERE datname = current_database() AND state = 'idle in transaction'`;

describePostgres('writers that wait for a lock', server => {
  let admin, releaseLock, issuePromises;

  beforeEach(async () => {
    admin = await createAdmin(server);
    const drafts = await Promise.all(
      _.times(WRITER_COUNT, () => createDraft(admin)),
    );
    releaseLock = await holdLock(
      server,
      'SELECT FROM organisations FOR NO KEY UPDATE',
    );
    const {mock: transactionMock} = mock.method(
      server.parts.store,
      'runTransaction',
    );
    issuePromises = drafts.map(({id}) => admin.post(`/invoices/${id}/issue`));
    await waitUntil(() => transactionMock.callCount() >= WRITER_COUNT);
    transactionMock.restore();
  });

  afterEach(async () => {
    await releaseLock();
    await Promise.allSettled(issuePromises);
  });

  async function isClientEditBlocked() {
    const statements = await listBlockedStatements(server);
    return statements.some(text => text.includes('FROM clients'));
  }

  it('leave a connection for the health check', async () => {
    assert.deepEqual(await server.anonymous.get('/health'), {status: 'ok'});
  });

  it('leave a connection for a write that needs no such lock', async () => {
    assert.equal((await createClient(admin, {name: 'Acme'})).name, 'Acme');
  });

  it('do not delay a write whose own lock is released first', async () => {
    const client = await createClient(admin);
    const releaseClient = await holdLock(
      server,
      'SELECT FROM clients FOR NO KEY UPDATE',
    );
    const editPromise = admin.patch(`/clients/${client.id}`, {name: 'Acme'});
    await waitUntil(isClientEditBlocked);
    await waitUntil(async () => !(await isClientEditBlocked()));

    await releaseClient();

    assert.equal(
      await Promise.race([editPromise.then(() => 'edit'), ...issuePromises]),
      'edit',
    );
  });

  it('take consecutive numbers once it is released', async () => {
    // It gets a connection only after some of the writers have rolled back.
    await server.anonymous.get('/health');

    await releaseLock();

    assert.deepEqual(
      _.map(await Promise.all(issuePromises), 'number').sort(),
      _.times(
        WRITER_COUNT,
        index => `INV/26-27/${_.padStart(index + 1, 4, '0')}`,
      ),
    );
  });
});

describePostgres('a reminder that waits for bank matching', server => {
  it('holds no connection', async testContext => {
    const {admin, client} = await createDebtor(server);
    await sendStatement(admin, buildStatement([{amount: '17.00'}]));
    let idleTransactions;
    testContext.mock.method(
      server.parts.workers.ledger,
      'runTask',
      async () => {
        idleTransactions = await runSql(server, LIST_IDLE_TRANSACTIONS);
        return {entries: []};
      },
    );

    await sendReminder(admin, client);

    assert.deepEqual(idleTransactions, []);
  });
});
