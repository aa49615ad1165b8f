import PgBoss from 'pg-boss';

const STOP_TIMEOUT_MS = 20_000;

const toBossDatabase = connection => ({
  executeSql: (text, values) => connection.query(text, values),
});

/** The job runner on PostgreSQL. Several servers may share its queues. */
export function createPgBossRunner(pool, logger) {
  const boss = new PgBoss({db: toBossDatabase(pool)});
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

  return {
    async createQueues(definitions) {
      await boss.start();
      for (const {name, retryLimit, retryDelaySeconds} of definitions) {
        await boss.createQueue(name, {
          retryLimit,
          retryDelay: retryDelaySeconds,
          retryBackoff: true,
        });
      }
    },

    async startWorkers(definitions) {
      for (const definition of definitions) {
        const {name, cron} = definition;
        if (cron) {
          await boss.schedule(name, cron, {}, {tz: 'Asia/Kolkata'});
          await boss.send(name, {});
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

    stopWorkers: () => boss.stop({timeout: STOP_TIMEOUT_MS}),
  };
}
