import PgBoss from 'pg-boss';
import {runTransaction} from '../store/transaction.js';
import {createBackgroundDatabase, toBossDatabase} from './bossDatabase.js';

const STOP_TIMEOUT_MS = 20_000;
// With a named zone, each check of the schedules stalls the event loop on Intl calls.
const INDIA_TIME_ZONE = 'UTC+5:30';

/** The job runner on PostgreSQL. Several servers may share its queues. */
export function createPgBossRunner(pool, logger) {
  const database = createBackgroundDatabase(pool, logger);
  const boss = new PgBoss({db: database});
  const workerIds = new Map();
  boss.on('error', error => logger.warn(`Job queue error: ${error.message}`));

  // Skips the rest of the polling interval.
  const wakeWorker = name => boss.notifyWorker(workerIds.get(name));

  async function runJob({name, run}, {data, retryCount, retryLimit}) {
    try {
      await run(data, {isLastAttempt: retryCount >= retryLimit});
    } catch (error) {
      logger.error({err: error}, `Job name=${name} failed`);
      throw error;
    } finally {
      wakeWorker(name);
    }
  }

  async function createQueue({name, cron, retryLimit, retryDelaySeconds}) {
    await boss.createQueue(name, {
      retryLimit,
      retryDelay: retryDelaySeconds,
      retryBackoff: true,
    });
    if (cron) {
      await boss.schedule(name, cron, {}, {tz: INDIA_TIME_ZONE});
    }
  }

  return {
    async createQueues(definitions) {
      await runTransaction(pool, async db => {
        // Two servers that create the same queue concurrently would deadlock.
        await db.execute(
          "SELECT pg_advisory_xact_lock(hashtextextended('create_queues', 0))",
        );
        await boss.start();
        for (const definition of definitions) {
          await createQueue(definition);
        }
      });
      database.finishStartup();
    },

    async startWorkers(definitions) {
      for (const definition of definitions) {
        const {name, cron} = definition;
        if (cron) {
          await boss.send(name, {}, {db: toBossDatabase(pool)});
        }
        workerIds.set(
          name,
          await boss.work(name, {includeMetadata: true}, ([job]) =>
            runJob(definition, job),
          ),
        );
      }
    },

    async enqueueJob({store, afterCommit}, name, data) {
      await boss.send(name, data, {db: toBossDatabase(store.connection)});
      afterCommit(() => wakeWorker(name));
    },

    async stopWorkers() {
      for (const name of workerIds.keys()) {
        await boss.offWork(name);
      }
      // `stop` waits for running jobs, but not for one that is being fetched.
      await database.waitForQueries();
      await boss.stop({timeout: STOP_TIMEOUT_MS});
      await database.waitForQueries();
    },
  };
}
