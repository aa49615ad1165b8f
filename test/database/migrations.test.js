import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {createPostgresParts} from '../../server/postgresParts.js';
import {migrateDatabase} from '../../server/store/migrate.js';
import {activateAccount} from '../support/accounts.js';
import {creditRemainder} from '../support/creditNotes.js';
import {runSql} from '../support/database.js';
import {startTestServer} from '../support/server.js';

const readFixture = name =>
  readFile(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

// What that version's API returned for the fixture's rows, by path.
const expectedResponses = JSON.parse(await readFixture('schema013.json'));

/** Drops, at every depth, the fields of `actual` that `expected` lacks. */
function omitNewFields(actual, expected) {
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitNewFields(item, expected[index]));
  }
  return _.isPlainObject(expected)
    ? _.mapValues(expected, (value, key) => omitNewFields(actual[key], value))
    : actual;
}

describe('a database filled at migration 013', () => {
  let database;
  let server;
  let admin;

  before(async () => {
    const logger = pino({level: 'error'});
    database = await createTemporaryDatabase();
    await migrateDatabase(database.url, logger, 13);
    await runSql(
      {databaseUrl: database.url},
      await readFixture('schema013.sql'),
    );
    // These parts apply the remaining migrations, and replace the in-memory ones.
    const parts = await createPostgresParts(database.url, logger);
    server = await startTestServer({storeKind: 'memory', ...parts});
    admin = await activateAccount(server, 'owner@firm.example');
  });

  after(async () => {
    await server?.stop();
    await database.drop();
  });

  for (const [path, expected] of Object.entries(expectedResponses)) {
    it(`returns the same figures from ${path}`, async () => {
      assert.deepEqual(
        omitNewFields(await admin.get(path), expected),
        expected,
      );
    });
  }

  it('finds earlier payments by their invoice number', async () => {
    const {items} = await admin.get('/payments?q=inv/26-27/0001');

    assert.deepEqual(_.map(items, 'date'), ['2027-01-07', '2026-10-02']);
  });

  it('finds earlier invoices by their printed name', async () => {
    const {items} = await admin.get('/documents?q=SAHYADRI');

    assert.deepEqual(_.map(items, 'status'), ['issued', 'cancelled', 'paid']);
  });

  it('accepts a credit note against an earlier invoice', async () => {
    const {items} = await admin.get('/documents?status=partially_paid');

    assert.equal(
      (await creditRemainder(admin, items[0])).unusedCredit,
      '1000.50',
    );
  });
});
