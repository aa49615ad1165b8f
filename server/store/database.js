import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const REFUSAL_CODES_BY_CONSTRAINT = {
  documents_number_is_unique: 'number_taken',
  organisations_gstin_key: 'gstin_taken',
};
// Connection, deadlock, resource, lock and shutdown errors: a retry may succeed.
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)/;

const getStatementName = _.memoize(() => _.uniqueId('statement_'));
const toFieldName = _.memoize(_.camelCase);

function throwTranslated(error) {
  const isConnectionError = !(error instanceof pg.DatabaseError);
  if (isConnectionError || TRANSIENT_SQLSTATE.test(error.code)) {
    throw new Refusal('service_unavailable', {}, {cause: error});
  }
  if (error.code === UNIQUE_VIOLATION) {
    const code =
      REFUSAL_CODES_BY_CONSTRAINT[error.constraint] ?? 'duplicate_record';
    throw new Refusal(code, {}, {cause: error});
  }
  throw error;
}

function toRecords({fields, rows}) {
  const fieldNames = fields.map(field => toFieldName(field.name));
  return rows.map(row => _.zipObject(fieldNames, row));
}

/** Wraps a pool or a client. Rows come back with camelCase field names. */
export function createDatabase(connection) {
  const runQuery = config =>
    connection.query({...config, rowMode: 'array'}).catch(throwTranslated);
  const runPrepared = (text, values) =>
    runQuery({name: getStatementName(text), text, values});

  return {
    connection,

    /** Not prepared, so that the planner can drop the filters that are null. */
    queryRows: async (text, values) =>
      toRecords(await runQuery({text, values})),

    /** Returns the first row, or null. */
    queryRow: async (text, values) =>
      toRecords(await runPrepared(text, values))[0] ?? null,

    /** Returns the number of rows affected. */
    execute: async (text, values) => (await runPrepared(text, values)).rowCount,
  };
}

export async function runTransaction(pool, work) {
  const client = await pool.connect().catch(throwTranslated);
  let rollbackError;
  try {
    await client.query('BEGIN').catch(throwTranslated);
    const result = await work(createDatabase(client));
    const {command} = await client.query('COMMIT').catch(throwTranslated);
    if (command !== 'COMMIT') {
      throw new Error(
        'COMMIT rolled back: a statement error was caught inside the transaction',
      );
    }
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error destroys the connection instead of reusing it.
    client.release(rollbackError);
  }
}

/** Builds a LIKE pattern that finds `text` literally, or null without text. */
export const toContainsPattern = text =>
  text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : null;
