import {randomBytes} from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/kaambahi_dev';

export function getDatabaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs `work` with a client of the `postgres` database on the server at DATABASE_URL. */
export async function runMaintenanceSession(work) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const runMaintenanceQuery = (text, values) =>
  runMaintenanceSession(client => client.query(text, values));

export const createDatabase = (
  name,
  {templateName = 'template0', strategy = 'WAL_LOG'} = {},
) =>
  runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${templateName} STRATEGY ${strategy}`,
  );

export const dropDatabase = name =>
  runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);

export async function createDevDatabaseIfMissing() {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const {rowCount} = await runMaintenanceQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await createDatabase(name);
  }
}

/** Creates a database on the server at DATABASE_URL: a copy of `options.templateName`, or else an empty one. */
export async function createTemporaryDatabase(options) {
  const name = `kaambahi_temp_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, options);
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}
