import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {CONNECTION_TIMEOUT_MS} from './pool.js';

export const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Applies pending migrations: all of them, or only the first `count`. */
export const migrateDatabase = (databaseUrl, logger, count = Infinity) =>
  runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    count,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
