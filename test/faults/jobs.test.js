import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {afterEach, beforeEach, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import _ from 'lodash';
import PgBoss from 'pg-boss';
import pino from 'pino';
import {createPgBossRunner} from '../../server/jobs/pgBoss.js';
import {createPool} from '../../server/store/pool.js';
import {runSql} from '../support/database.js';
import {waitUntil} from '../support/waitUntil.js';
import {createDeployment} from './support/deployment.js';

const REMAINING_JOB_MS = 300;

describe('a running job', {timeout: 180_000}, () => {
  let deployment;
  let pool;
  let jobEvents;
  let runCount;
  let stopRunner;

  beforeEach(async () => {
    const logger = pino({level: 'silent'});
    deployment = await createDeployment();
    pool = createPool(deployment.proxy.url, logger);
    jobEvents = new EventEmitter();
    runCount = 0;
    const definition = {
      name: 'yearly',
      cron: '0 0 1 1 *',
      retryLimit: 1,
      retryDelaySeconds: 1,
      async run() {
        runCount += 1;
        // Rejects on an 'error' event.
        await once(jobEvents, 'finish');
      },
    };
    const runner = createPgBossRunner(pool, logger);
    stopRunner = _.once(() => runner.stopWorkers().then(() => pool.end()));
    await runner.createQueues([definition]);
    await runner.startWorkers([definition]);
    await waitUntil(() => runCount === 1);
  });

  afterEach(async () => {
    jobEvents.emit('finish');
    await stopRunner();
    await deployment.stop();
  });

  /** Backdates the job past its expiry, and runs pg-boss's periodic maintenance now. */
  async function expireJob() {
    await runSql(
      deployment,
      "UPDATE pgboss.job SET started_on = started_on - expire_in WHERE state = 'active'",
    );
    const boss = new PgBoss({
      connectionString: deployment.databaseUrl,
      schedule: false,
    });
    await boss.start();
    await boss.maintain();
    await boss.stop();
  }

  for (const [outcome, eventName] of [
    ['success', 'finish'],
    ['failure', 'error'],
  ]) {
    it(`runs again if an outage prevents recording its ${outcome}`, async t => {
      const onUnhandledRejection = t.mock.fn();
      process.on('unhandledRejection', onUnhandledRejection);
      t.after(() => process.off('unhandledRejection', onUnhandledRejection));
      deployment.proxy.startOutage();
      jobEvents.emit(eventName, new Error('Job failed'));
      await assert.rejects(pool.query('SELECT 1'));
      await waitUntil(() => pool.totalCount === 0);
      deployment.proxy.endOutage();

      await expireJob();

      await waitUntil(() => runCount === 2);
      assert.equal(onUnhandledRejection.mock.callCount(), 0);
    });
  }

  it('is recorded as completed before the runner stops', async () => {
    const stopped = stopRunner();
    await sleep(REMAINING_JOB_MS);
    jobEvents.emit('finish');
    await stopped;

    const rows = await runSql(
      deployment,
      "SELECT state FROM pgboss.job WHERE name = 'yearly'",
    );
    assert.deepEqual(rows, [{state: 'completed'}]);
  });
});
