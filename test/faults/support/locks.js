import pg from 'pg';
import {runSql} from '../../support/database.js';
import {waitUntil} from '../../support/waitUntil.js';

/** Locks a document's row from outside the server, so that a request for it stays in progress. */
export async function lockDocument(deployment, {id}) {
  const client = new pg.Client(deployment.databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM documents WHERE id = $1 FOR UPDATE', [id]);

  async function hasBlockedQuery() {
    const rows = await runSql(
      deployment,
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
    );
    return rows.length > 0;
  }

  return {
    waitForBlockedQuery: () => waitUntil(hasBlockedQuery),
    hasBlockedQuery,
    releaseLock: () => client.end(),
  };
}
