import {randomBytes} from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/kaambahi_dev';

function getDatabaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

const createDatabase = name =>
  runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );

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

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `kaambahi_temp_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
