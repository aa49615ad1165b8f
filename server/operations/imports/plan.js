import {setImmediate} from 'node:timers/promises';
import _ from 'lodash';
import {RowError} from '../../spreadsheets/cells.js';

const ROWS_PER_TICK = 500;
const MAX_LISTED_PROBLEMS = 1000;
const MAX_LISTED_ROWS = 100;

/** Refuses a row that the request parameter `option` would complete. */
export class MissingDefaultError extends RowError {
  constructor(message, option) {
    super(message);
    this.option = option;
  }
}

export const skipRow = message => ({action: 'skipped', message});

function planRowSafely(row, planRow) {
  if (row.problem) {
    return {action: 'refused', message: row.problem};
  }
  try {
    return planRow(row);
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    return {action: 'refused', message: error.message, option: error.option};
  }
}

/**
 * Returns an outcome for each row: `{row, action, record?, name?, changedFields?, message?}`.
 * `action` is created, updated, unchanged, skipped or refused.
 */
export async function planRows(rows, planRow) {
  const outcomes = [];
  for (const batch of _.chunk(rows, ROWS_PER_TICK)) {
    outcomes.push(
      ...batch.map(row => ({row: row.row, ...planRowSafely(row, planRow)})),
    );
    // Lets other requests run during a long file.
    await setImmediate();
  }
  return outcomes;
}

/**
 * Compares `record` with the `stored` one that its row matched. `rowsById` holds
 * the first row of each record, so that a later row never overwrites an earlier one.
 */
export function planRecord({row, stored, record}, rowsById) {
  const changedFields = _.keys(stored).filter(
    field => stored[field] !== record[field],
  );
  const firstRow = rowsById.get(record.id);
  if (firstRow && changedFields.length > 0) {
    throw new RowError(
      `Repeats row ${firstRow} with different details. Keep one of the two.`,
    );
  }
  if (firstRow) {
    return skipRow(`Repeats row ${firstRow}.`);
  }
  rowsById.set(record.id, row);
  const {name} = record;
  if (!stored) {
    return {action: 'created', name, record};
  }
  return changedFields.length > 0
    ? {action: 'updated', name, record, stored, changedFields}
    : {action: 'unchanged', name};
}

export const listRecords = outcomes => _.compact(_.map(outcomes, 'record'));

/** Returns the counts of `outcomes`, and the first rows of each action. */
export function summariseOutcomes(outcomes) {
  const {
    created = [],
    updated = [],
    unchanged = [],
    skipped = [],
    refused = [],
  } = _.groupBy(outcomes, 'action');
  const accepted = {created, updated, unchanged, skipped};
  const listRows = (group, limit) =>
    _.take(group, limit).map(outcome =>
      _.pick(outcome, [
        'row',
        'name',
        'number',
        'balance',
        'changedFields',
        'message',
      ]),
    );
  return {
    ..._.mapValues({...accepted, refused}, 'length'),
    problems: listRows(refused, MAX_LISTED_PROBLEMS),
    rows: _.mapValues(accepted, group => listRows(group, MAX_LISTED_ROWS)),
    missingDefaults: _.uniq(_.compact(_.map(refused, 'option'))),
  };
}
