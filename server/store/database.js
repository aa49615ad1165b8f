import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import pg from 'pg';
import {mapBatches} from '../batches.js';

const ROW_BATCH_SIZE = 1000;
const UNIQUE_VIOLATION = '23505';
const IN_FAILED_TRANSACTION = '25P02';
const REFUSAL_CODES_BY_CONSTRAINT = {
  documents_number_is_unique: 'number_taken',
  idempotency_keys_pkey: 'idempotency_key_reused',
  organisations_gstin_key: 'gstin_taken',
};
// Connection, read-only standby, idle timeout, deadlock, resource, lock,
// shutdown and I/O errors: a retry may succeed.
const TRANSIENT_SQLSTATE = /^(08|25006|25P03|40|53|55|57|58)/;

const getStatementName = _.memoize(() => _.uniqueId('statement_'));
const toColumnName = _.memoize(_.snakeCase);

export function throwUnavailable(error) {
  throw new Refusal('service_unavailable', {}, {cause: error});
}

/** Rethrows a pg error, as a Refusal where one describes it. */
export function throwTranslated(error) {
  const isConnectionError = !(error instanceof pg.DatabaseError);
  if (isConnectionError || TRANSIENT_SQLSTATE.test(error.code)) {
    throwUnavailable(error);
  }
  if (error.code === UNIQUE_VIOLATION) {
    const code =
      REFUSAL_CODES_BY_CONSTRAINT[error.constraint] ?? 'duplicate_record';
    throw new Refusal(code, {}, {cause: error});
  }
  throw error;
}

/** Each record is a copy of one object, because V8 makes a slow dictionary of one that is built key by key. */
function createRowMapper(columnNames) {
  const fieldNames = columnNames.map(_.camelCase);
  const emptyRecord = Object.fromEntries(fieldNames.map(name => [name, null]));
  return row => {
    const record = {...emptyRecord};
    fieldNames.forEach((name, index) => {
      record[name] = row[index];
    });
    return record;
  };
}

const getRowMapper = _.memoize(createRowMapper, columnNames =>
  columnNames.join(),
);

const toFirstRecord = ({fields, rows: [row]}) =>
  row ? getRowMapper(_.map(fields, 'name'))(row) : null;

async function toRecords({fields, rows}) {
  // pg's query object outlives minor garbage collections, so the rows are moved out of it.
  const batches = _.chunk(rows.splice(0), ROW_BATCH_SIZE);
  const toRecord = getRowMapper(_.map(fields, 'name'));
  return _.flatten(await mapBatches(batches, batch => batch.map(toRecord)));
}

/**
 * Wraps a pool or a client. Rows come back with camelCase field names.
 * A transaction passes `deferReply`, which receives the promise of each `send`.
 */
export function createDatabase(connection, deferReply = _.identity) {
  let firstError;

  // Under Promise.all, an aborted statement may reject before the one that aborted it.
  function throwStatementError(error) {
    firstError ??= error;
    throwTranslated(error.code === IN_FAILED_TRANSACTION ? firstError : error);
  }

  const runQuery = config =>
    connection.query({rowMode: 'array', ...config}).catch(throwStatementError);
  const runPrepared = (text, values) =>
    runQuery({name: getStatementName(text), text, values});

  return {
    connection,

    /** Not prepared, so that the planner can drop the filters that are null. */
    queryRows: async (text, values) =>
      toRecords(await runQuery({text, values})),

    /** As `queryRows`, for a statement that selects only ids. */
    queryIds: async (text, values) =>
      (await runQuery({text, values})).rows.flat(),

    /** For a statement whose best plan is the same for all values. */
    queryPreparedRows: async (text, values) =>
      toRecords(await runPrepared(text, values)),

    /** Returns the first row, or null. */
    queryRow: async (text, values) =>
      toFirstRecord(await runPrepared(text, values)),

    /** Returns the number of rows affected. */
    execute: async (text, values) => (await runPrepared(text, values)).rowCount,

    /**
     * Runs a statement that returns nothing. In a transaction it saves a round trip by not
     * waiting: later statements still run after it, and its error rejects the transaction.
     */
    async send(text, values) {
      await deferReply(runPrepared(text, values));
    },
  };
}

/** Returns SQL that compares with an array of ids. The subquery hides their number, so a prepared statement keeps one plan. */
export const matchAnyId = parameter =>
  `ANY((SELECT ${parameter}::uuid[])::uuid[])`;

/** Builds a LIKE pattern that finds `text` literally, or null without text. */
export const toContainsPattern = text =>
  text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : null;

/** Renames a record's fields to column names, for `jsonb_populate_record`. */
export const toRow = record =>
  _.mapKeys(record, (value, fieldName) => toColumnName(fieldName));

export const toColumnList = fieldNames =>
  fieldNames.map(fieldName => toColumnName(fieldName)).join(', ');
