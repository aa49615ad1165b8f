import pg from 'pg';
import {runSql} from './database.js';
import {waitUntil} from './waitUntil.js';

/** Runs the locking statement `text` from outside the server. Returns the function that releases its locks. */
export async function holdLock({databaseUrl}, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query(text, values);
  return () => client.end();
}

export async function listBlockedStatements(server) {
  const rows = await runSql(
    server,
    "SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.map(({query}) => query);
}

export const waitForBlockedSessions = (server, minCount) =>
  waitUntil(
    async () => (await listBlockedStatements(server)).length >= minCount,
  );
