import {createPostgresParts} from '../server/postgresParts.js';
import {createDevDatabaseIfMissing, DATABASE_URL} from './databases.js';
import {startDevEnvironment} from './environment.js';

try {
  await createDevDatabaseIfMissing();
} catch (error) {
  console.error(`Could not use PostgreSQL at ${URL.parse(DATABASE_URL)?.host}: ${error.message || error.code}

Start PostgreSQL, then either give the postgres role its default password:
  sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"
or name a role that may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/kaambahi_dev npm run dev

To run without PostgreSQL: npm run dev:memory`);
  process.exit(1);
}

await startDevEnvironment(logger => createPostgresParts(DATABASE_URL, logger));
