import {throwTranslated} from '../store/database.js';

/** Adapts a pool or a client to pg-boss's `db` option. */
export const toBossDatabase = connection => ({
  executeSql: (text, values) =>
    connection.query(text, values).catch(throwTranslated),
});

/**
 * The `db` for pg-boss's own queries. pg-boss 10 records a job's outcome without
 * awaiting it, so a rejection would end the process. After `finishStartup`, a failed
 * query is logged and resolves with no result. The job then expires and is retried.
 */
export function createBackgroundDatabase(pool, logger) {
  const pendingQueries = new Set();
  let isStarting = true;

  return {
    async executeSql(text, values) {
      const query = pool.query(text, values);
      pendingQueries.add(query);
      try {
        return await query;
      } catch (error) {
        if (isStarting) {
          throw error;
        }
        logger.warn(`Job queue query failed: ${error.message || error.code}`);
        return undefined;
      } finally {
        pendingQueries.delete(query);
      }
    },

    finishStartup() {
      isStarting = false;
    },

    waitForQueries: () => Promise.allSettled(pendingQueries),
  };
}
