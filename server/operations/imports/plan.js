import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import _ from 'lodash';
import {RowError} from '../../spreadsheets/cells.js';

const MAX_LISTED_ROWS = 100;

/** For the rows that the user must check one by one. */
export const MAX_REVIEWED_ROWS = 1000;

/** Refuses a row that the request parameter `option` would complete. */
export class MissingDefaultError extends RowError {
  constructor(message, option) {
    super(message);
    this.option = option;
  }
}

export const skipRow = message => ({action: 'skipped', message});

/** Refuses a row that would add a record dated in a closed month. */
export function assertRowDateOpen(organisation, date) {
  const refusal = _.attempt(assertDateOpen, organisation, date);
  if (refusal) {
    throw new RowError(refusal.message);
  }
}

function decideOutcome(row, readOutcome) {
  if (row.skipReason) {
    return skipRow(row.skipReason);
  }
  if (row.problem) {
    return {action: 'refused', message: row.problem};
  }
  try {
    return readOutcome(row);
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    return {action: 'refused', message: error.message, option: error.option};
  }
}

/**
 * Returns a row's outcome: `{row, action, record?, name?, changes?, message?}`. `action` is
 * created, updated, unchanged, skipped or refused. `readOutcome(row)` may throw RowError.
 */
export const planRow = (row, readOutcome) => ({
  row: row.row,
  ...decideOutcome(row, readOutcome),
});

export const planRows = (rows, readOutcome) =>
  rows.map(row => planRow(row, readOutcome));

/**
 * Compares `record` with the `stored` one that its row matched. `rowsById` holds
 * the first row of each record, so that a later row never overwrites an earlier one.
 */
export function planRecord({row, stored, record}, rowsById) {
  const changedFields = _.intersection(_.keys(stored), _.keys(record)).filter(
    field => !_.isEqual(stored[field], record[field]),
  );
  const firstRow = rowsById.get(record.id);
  if (firstRow && changedFields.length > 0) {
    throw new RowError(
      `Repeats row ${firstRow} with different details. Keep one of the two, or give each its own name.`,
    );
  }
  if (firstRow) {
    return skipRow(`Repeats row ${firstRow}.`);
  }
  rowsById.set(record.id, row);
  if (!stored) {
    return {action: 'created', name: record.name, record};
  }
  const {name} = stored;
  const changes = changedFields.map(field => ({
    field,
    from: stored[field],
    to: record[field],
  }));
  return changes.length > 0
    ? {action: 'updated', name, record, stored, changedFields, changes}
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
        'creditAmount',
        'currency',
        'changedFields',
        'changes',
        'sharesGstinWith',
        'message',
      ]),
    );
  return {
    ..._.mapValues({...accepted, refused}, 'length'),
    problems: listRows(refused, MAX_REVIEWED_ROWS),
    rows: {
      ..._.mapValues(accepted, group => listRows(group, MAX_LISTED_ROWS)),
      updated: listRows(updated, MAX_REVIEWED_ROWS),
    },
    missingDefaults: _.uniq(_.compact(_.map(refused, 'option'))),
  };
}
