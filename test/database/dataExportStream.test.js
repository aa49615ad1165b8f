import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import pg from 'pg';
import {recordPayment} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {fetchArchive} from '../support/dataExport.js';
import {createDebtor} from '../support/reminders.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describePostgres('a running data export', server => {
  let admin, invoice;

  beforeEach(async () => {
    ({admin, invoice} = await createDebtor(server));
  });

  const findBlockedSession = async () =>
    (
      await runSql(
        server,
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
      )
    )[0];

  /** Blocks `download` at items.csv, which precedes the billing files, while `interleave` runs. */
  async function runInterleaved(download, interleave) {
    const blocker = new pg.Client(server.databaseUrl);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK TABLE items');
    const [result] = await Promise.all([
      download(),
      waitUntil(findBlockedSession)
        .then(interleave)
        .finally(() => blocker.end()),
    ]);
    return result;
  }

  const downloadArchive = () => fetchArchive(admin);

  it('does not see a payment that is recorded meanwhile', async () => {
    const archive = await runInterleaved(downloadArchive, () =>
      recordPayment(admin, invoice),
    );

    assert.deepEqual(archive['payments.csv'], []);
    assert.equal(archive['documents.csv'][0].balance, '2360.00');
  });

  it('makes a second export of the organisation answer 409', async () => {
    await runInterleaved(downloadArchive, () =>
      assert.rejects(admin.get('/export'), {code: 'export_in_progress'}),
    );
  });

  it('breaks the download when its database connection is lost', async () => {
    const download = runInterleaved(
      () => admin.get('/export'),
      ({pid}) => runSql(server, 'SELECT pg_terminate_backend($1)', [pid]),
    );

    await assert.rejects(download, /terminated/);
  });

  it('ends when the client disconnects', async () => {
    const controller = new AbortController();
    await runInterleaved(
      () =>
        fetch(`${server.url}/export`, {
          headers: {Authorization: `Bearer ${admin.accessToken}`},
          signal: controller.signal,
        }),
      () => controller.abort(),
    );

    assert.ok(
      await waitUntil(
        async () => (await admin.send('GET', '/export')).status === 200,
      ),
    );
  });
});
