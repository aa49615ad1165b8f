import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// pg would parse a DATE as local midnight, which shifts it by the time zone.
types.setTypeParser(DATE, text => text);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = error =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
