import {createAdapter} from '@socket.io/postgres-adapter';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {createPgBossRunner} from './jobs/pgBoss.js';
import {createRateLimiters} from './operations/accounts/rateLimits.js';
import {createPostgresStore} from './store/index.js';
import {migrateDatabase} from './store/migrate.js';
import {createPool} from './store/pool.js';

/** Migrates the database, then builds every part that lives in it. */
export async function createPostgresParts(databaseUrl, logger) {
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  return {
    store: createPostgresStore(pool),
    jobs: createPgBossRunner(pool, logger),
    rateLimiters: createRateLimiters(
      options =>
        new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
    ),
    socketAdapter: createAdapter(pool, {
      errorHandler: error => logger.warn(`Live update error: ${error.message}`),
    }),
  };
}
