import {createHash} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import pino from 'pino';
import {
  createDatabase,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  runMaintenanceSession,
} from '../../dev/databases.js';
import {
  migrateDatabase,
  MIGRATION_DIRECTORY,
} from '../../server/store/migrate.js';

const NAME_PREFIX = 'kaambahi_template_';
// Until then, a checkout with other migrations may still be using its template.
const MAX_IDLE_MS = 60 * 60 * 1000;

/** The name depends on `roleName` too, because only a template's owner may copy it. */
async function calculateTemplateName(roleName) {
  const hash = createHash('sha256').update(roleName);
  for (const fileName of (await readdir(MIGRATION_DIRECTORY)).sort()) {
    hash.update(fileName);
    hash.update(await readFile(path.join(MIGRATION_DIRECTORY, fileName)));
  }
  return NAME_PREFIX + hash.digest('hex').slice(0, 16);
}

/** A template's comment is the time of its last use. One whose migration did not finish has none. */
async function dropStaleTemplates(client, currentName) {
  const {rows} = await client.query(
    `SELECT datname AS name, shobj_description(oid, 'pg_database') AS "usedAt"
     FROM pg_database
     WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user`,
    [NAME_PREFIX],
  );
  for (const {name, usedAt} of rows) {
    const isIdle = Date.now() - Date.parse(usedAt) > MAX_IDLE_MS;
    if (!usedAt || (isIdle && name !== currentName)) {
      await dropDatabase(name);
    }
  }
}

async function createTemplateIfMissing(client, name) {
  const {rowCount} = await client.query(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await createDatabase(name);
    await migrateDatabase(getDatabaseUrl(name), pino({level: 'error'}));
  }
}

/** Creates a temporary database as a copy of a migrated template, which is faster than migrating it. */
export const createMigratedDatabase = () =>
  runMaintenanceSession(async client => {
    const name = await calculateTemplateName(client.user);
    // Held until the session ends, so that no run copies a template which another migrates or drops.
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [
      NAME_PREFIX,
    ]);
    await dropStaleTemplates(client, name);
    await createTemplateIfMissing(client, name);
    await client.query(
      `COMMENT ON DATABASE ${name} IS '${new Date().toISOString()}'`,
    );
    return createTemporaryDatabase({templateName: name});
  });
