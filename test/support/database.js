import pg from 'pg';

/** Runs SQL on the test server's database, bypassing the API. Returns the rows. */
export async function runSql({databaseUrl}, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
