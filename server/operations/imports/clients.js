import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {moveClientDrafts} from '../documents/drafts.js';
import {createClientDirectory} from './clientDirectory.js';
import {
  assertInIndia,
  buildClient,
  explainOtherGroup,
  mergeClient,
  readClientFields,
  readIdentity,
} from './clientRow.js';
import {listRecords, planRecord, planRows, skipRow} from './plan.js';
import {clearPlaceholders} from './values.js';

export async function planClients(context, {rows}, {defaultStateCode}) {
  const directory = createClientDirectory(
    await context.store.imports.listClients(context.orgId),
  );
  const rowsById = new Map();

  const outcomes = await planRows(rows, ({row, cells: rawCells}) => {
    const cells = clearPlaceholders(rawCells);
    if (!_.some(cells)) {
      return skipRow('Has no client details.');
    }
    const skipReason = explainOtherGroup(cells);
    if (skipReason) {
      return skipRow(skipReason);
    }
    assertInIndia(cells);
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
  return {outcomes};
}

async function moveDrafts(context, updates) {
  const moves = updates.filter(
    ({record, stored}) => record.stateCode !== stored.stateCode,
  );
  if (moves.length === 0) {
    return;
  }
  const drafts = await context.store.documents.lockDrafts(context.orgId);
  const draftClientIds = new Set(_.map(drafts, 'clientId'));
  for (const {record, stored} of moves) {
    if (draftClientIds.has(record.id)) {
      await moveClientDrafts(context, record, stored.stateCode);
    }
  }
}

async function getAudience({store, orgId}, updates) {
  const clientIds = new Set(_.map(updates, 'record.id'));
  const projects = (await store.projects.list(orgId, {})).filter(project =>
    clientIds.has(project.clientId),
  );
  return {...FINANCE_TEAM, memberIds: _.uniq(_.flatMap(projects, 'memberIds'))};
}

export async function saveClients(context, {outcomes}) {
  const updates = _.filter(outcomes, {action: 'updated'});
  await context.store.imports.saveClients(listRecords(outcomes));
  await moveDrafts(context, updates);
  announceChange(context, 'clients', await getAudience(context, updates));
}
