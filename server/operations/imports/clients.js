import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {moveClientDrafts} from '../documents/drafts.js';

async function moveDrafts(context, updates) {
  const moves = updates.filter(
    ({record, previousStateCode}) => record.stateCode !== previousStateCode,
  );
  if (moves.length === 0) {
    return;
  }
  const drafts = await context.store.documents.lockDrafts(context.orgId);
  const draftClientIds = new Set(_.map(drafts, 'clientId'));
  for (const {record, previousStateCode} of moves) {
    if (draftClientIds.has(record.id)) {
      await moveClientDrafts(context, record, previousStateCode);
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

export const clientImport = {
  kind: 'clients',
  lockRecords: ({store, orgId}) => store.imports.lockClients(orgId),
  loadLookups: async ({store, orgId}) => ({
    clients: await store.imports.listClients(orgId),
  }),
  async savePlan(context, {records, updates}) {
    await context.store.imports.saveClients(records);
    await moveDrafts(context, updates);
    announceChange(context, 'clients', await getAudience(context, updates));
  },
};
