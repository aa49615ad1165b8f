import {readFile} from 'node:fs/promises';
import _ from 'lodash';
import pino from 'pino';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {createPostgresParts} from '../../server/postgresParts.js';
import {migrateDatabase} from '../../server/store/migrate.js';
import {runSql} from './database.js';
import {startTestServer} from './server.js';

const logger = pino({level: 'error'});

export const readFixture = name =>
  readFile(new URL(`../database/fixtures/${name}`, import.meta.url), 'utf8');

/** Creates a database at the migration `version`, such as `024`, with that version's fixture. */
export async function createEarlierDatabase(version) {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url, logger, Number(version));
  await runSql(
    {databaseUrl: database.url},
    await readFixture(`schema${version}.sql`),
  );
  return database;
}

/** Starts the current server on that database, which applies the remaining migrations after `extraSql`. */
export async function startUpgradedServer(version, extraSql = '') {
  const database = await createEarlierDatabase(version);
  await runSql({databaseUrl: database.url}, extraSql);
  // These parts replace the in-memory ones.
  const parts = await createPostgresParts(database.url, logger);
  const server = await startTestServer({storeKind: 'memory', ...parts});
  return {
    ...server,
    databaseUrl: database.url,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}

/** Drops, at every depth, the fields of `actual` that `expected` lacks. */
export function omitNewFields(actual, expected) {
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitNewFields(item, expected?.[index]));
  }
  return _.isPlainObject(expected)
    ? _.mapValues(expected, (value, key) => omitNewFields(actual?.[key], value))
    : actual;
}
