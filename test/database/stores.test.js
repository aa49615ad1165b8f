import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {createMemoryStore} from '../../dev/memoryStore/index.js';
import {createAdmin, PASSWORD, requestCode} from '../support/accounts.js';
import {createInvoice, createItem, recordPayment} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {startTestServer} from '../support/server.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

// `connection` is only for pg-boss, which never runs on the in-memory store.
const listMethodNames = store =>
  _.mapValues(_.omit(store, 'connection'), subject =>
    _.functions(subject).sort(),
  );

async function listResponseFields(server) {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await recordPayment(admin, invoice);
  await createItem(admin);
  const paths = [
    '/clients',
    '/items',
    '/members',
    '/payments',
    '/documents',
    '/documents?detailed=true',
    `/documents/${invoice.id}/history`,
  ];
  const pages = await Promise.all(paths.map(path => admin.get(path)));
  return pages.map(({items}) => Object.keys(items[0]).sort());
}

describePostgres('stores', server => {
  it('have the same methods', () => {
    assert.deepEqual(
      listMethodNames(createMemoryStore()),
      listMethodNames(server.parts.store),
    );
  });

  it('return the same fields', async t => {
    const memoryServer = await startTestServer({storeKind: 'memory'});
    t.after(memoryServer.stop);

    assert.deepEqual(
      await listResponseFields(memoryServer),
      await listResponseFields(server),
    );
  });

  it('hold no password, token or code in plain text', async () => {
    const {email, accessToken, refreshToken} = await createAdmin(server);
    const code = await requestCode(server, email);

    const [{dump}] = await runSql(
      server,
      "SELECT schema_to_xml('public', true, false, '')::text AS dump",
    );

    const values = [
      email,
      PASSWORD,
      accessToken,
      ...refreshToken.split('.'),
      code,
    ];
    assert.deepEqual(
      values.filter(value => dump.includes(value)),
      [email],
    );
  });

  it('recover after every connection is terminated', async () => {
    const admin = await createAdmin(server);
    await runSql(
      server,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );

    await waitUntil(
      async () => (await admin.send('GET', '/health')).status === 200,
    );

    assert.equal((await createInvoice(admin)).status, 'issued');
  });
});
