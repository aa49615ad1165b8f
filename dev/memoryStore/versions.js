import {FIRST_VERSION} from '@kaambahi/domain/edits/versions';
import _ from 'lodash';

// Mirrors the `edit_increments_version` triggers: each table's test of whether an update is an edit.
const EDIT_TESTS = {
  clients: _.stubTrue,
  documents: (previous, row) =>
    previous.number
      ? ['poNumber', 'stages'].some(
          name => !_.isEqual(row[name], previous[name]),
        )
      : !row.number && (!row.pdfUrl || row.pdfUrl === previous.pdfUrl),
  expenses: (previous, row) => row.invoiceId === previous.invoiceId,
  items: _.stubTrue,
  members: _.stubTrue,
  organisations: _.stubTrue,
  projects: _.stubTrue,
  recurringRules: _.stubTrue,
  reminderSchedules: _.stubTrue,
};

/** Returns `row` with the version that PostgreSQL would give it. A new row has no `previous`. */
export function addVersion(tableName, row, previous) {
  const isEdit = EDIT_TESTS[tableName];
  if (!isEdit) {
    return row;
  }
  if (!previous) {
    return {version: FIRST_VERSION, ...row};
  }
  return {...row, version: previous.version + (isEdit(previous, row) ? 1 : 0)};
}
