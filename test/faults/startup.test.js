import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {createTemporaryDatabase} from '../../dev/databases.js';
import {defineJobs} from '../../server/jobs/definitions.js';
import {createPgBossRunner} from '../../server/jobs/pgBoss.js';
import {migrateDatabase} from '../../server/store/migrate.js';
import {createPool} from '../../server/store/pool.js';

const SERVER_COUNT = 3;
const logger = pino({level: 'silent'});

const listErrors = async promises =>
  _.compact(_.map(await Promise.allSettled(promises), 'reason'));

// In one process, so that the steps overlap on every run.
describe('servers that start together on an empty database', () => {
  it('all migrate it', async t => {
    const database = await createTemporaryDatabase();
    t.after(database.drop);

    const migrations = _.times(SERVER_COUNT, () =>
      migrateDatabase(database.url, logger),
    );

    assert.deepEqual(await listErrors(migrations), []);
  });

  it('all create the job queues', async t => {
    const database = await createTemporaryDatabase();
    const pools = _.times(SERVER_COUNT, () => createPool(database.url, logger));
    const runners = pools.map(pool => createPgBossRunner(pool, logger));
    t.after(async () => {
      await Promise.all(runners.map(runner => runner.stopWorkers()));
      await Promise.all(pools.map(pool => pool.end()));
      await database.drop();
    });

    const creations = runners.map(runner =>
      runner.createQueues(defineJobs({})),
    );

    assert.deepEqual(await listErrors(creations), []);
  });
});
