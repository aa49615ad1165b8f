import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_TIMEOUT_SECONDS = 30;
const RESPONSE_MARGIN_MS = 2000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// More than a page of 50 records.
const MAX_UNPAUSED_BYTES = 64 * 1024;
const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// pg would parse a DATE as local midnight, which shifts it by the time zone.
types.setTypeParser(DATE, text => text);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

/** Lets other requests run within a large result. Node would read 2 MB of rows in one turn of the event loop. */
function pauseBetweenChunks(socket) {
  let unpausedBytes = 0;
  socket.on('data', chunk => {
    unpausedBytes += chunk.length;
    if (unpausedBytes >= MAX_UNPAUSED_BYTES) {
      unpausedBytes = 0;
      socket.pause();
      setImmediate(() => socket.resume());
    }
  });
}

export function createPool(
  databaseUrl,
  logger,
  timeoutSeconds = DEFAULT_TIMEOUT_SECONDS,
) {
  const timeoutMs = timeoutSeconds * 1000;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    // Enforced by the client, for a connection that drops packets without closing.
    query_timeout: timeoutMs + RESPONSE_MARGIN_MS,
    // Releases an unreachable server's locks. Longer, because an export idles while its client reads.
    idle_in_transaction_session_timeout: 3 * timeoutMs,
    // On a large company, compiling a total takes ten times as long as running it.
    options: '-c jit=off',
    // Sends a transaction's statements without waiting for the previous reply.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = error =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => {
    client.on('error', logError);
    pauseBetweenChunks(client.connection.stream);
  });
  return pool;
}
