import {CLIENT_SUPPLY_FIELDS} from '@kaambahi/domain/gst/supply';
import _ from 'lodash';
import {createClientDirectory} from './clientDirectory.js';
import {
  buildClient,
  explainOtherGroup,
  mergeClient,
  readClientFields,
  readIdentity,
} from './clientRow.js';
import {
  listRecords,
  planRecord,
  planRows,
  skipRow,
  summariseOutcomes,
} from './plan.js';
import {clearPlaceholders} from './values.js';

/** Returns `{report, records, updates}`. Each update is `{record, previous}`. */
export function planClients(
  context,
  {rows, layout},
  {clients, defaultStateCode},
) {
  const directory = createClientDirectory(clients);
  const rowsById = new Map();

  const outcomes = planRows(rows, ({row, cells: rawCells}) => {
    const cells = clearPlaceholders(rawCells);
    if (!_.some(cells)) {
      return skipRow('Has no client details.');
    }
    const skipReason = explainOtherGroup(cells);
    if (skipReason) {
      return skipRow(skipReason);
    }
    const identity = readIdentity(cells);
    const stored = directory.findClient(identity);
    const fields = readClientFields(cells, identity, stored);
    const record = stored
      ? mergeClient(stored, fields)
      : buildClient(context, fields, defaultStateCode);
    const outcome = planRecord({row, stored, record}, rowsById);
    const sharesGstinWith = stored
      ? undefined
      : directory.findNameByGstin(record.gstin);
    directory.saveClient(record, stored);
    return {...outcome, sharesGstinWith};
  });
  return {
    report: {...summariseOutcomes(outcomes), layout},
    records: listRecords(outcomes),
    updates: _.filter(outcomes, {action: 'updated'}).map(
      ({record, stored}) => ({
        record,
        previous: _.pick(stored, CLIENT_SUPPLY_FIELDS),
      }),
    ),
  };
}
