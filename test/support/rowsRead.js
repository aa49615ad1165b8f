import {
  createContext,
  runInTransaction,
} from '../../server/operations/context.js';

const SUM_ROWS_READ = `
  SELECT sum(pg_stat_get_xact_tuples_returned(oid))::integer AS count
  FROM pg_class WHERE relnamespace = 'public'::regnamespace`;

/** Runs `operation(context)` as `member`, and counts the table and index rows that it and its triggers read. */
export const countRowsRead = (server, {member}, operation) =>
  runInTransaction(createContext(server.parts, {member}), async context => {
    const {connection} = context.store;
    const sumRowsRead = async () =>
      (await connection.query(SUM_ROWS_READ)).rows[0].count;
    const initialCount = await sumRowsRead();
    await operation(context);
    await connection.query('SET CONSTRAINTS ALL IMMEDIATE');
    return (await sumRowsRead()) - initialCount;
  });
