import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {createPgBossRunner} from './jobs/pgBoss.js';
import {createRateLimiters} from './operations/accounts/rateLimits.js';
import {throwTranslated} from './store/database.js';
import {createPostgresStore} from './store/index.js';
import {migrateDatabase} from './store/migrate.js';
import {createPool} from './store/pool.js';
import {createSocketAdapter} from './store/socketAdapter.js';

/** Migrates the database, then builds every part that lives in it. */
export async function createPostgresParts(databaseUrl, logger, timeoutSeconds) {
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger, timeoutSeconds);
  return {
    store: createPostgresStore(pool),
    jobs: createPgBossRunner(pool, logger),
    rateLimiters: createRateLimiters(
      options =>
        new RateLimiterPostgres({
          ...options,
          storeClient: {
            query: config => pool.query(config).catch(throwTranslated),
          },
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
    ),
    socketAdapter: createSocketAdapter(pool, logger),
  };
}
