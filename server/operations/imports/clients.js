import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recalculateClientDrafts} from '../documents/drafts.js';

async function recalculateDrafts(context, updates) {
  const changes = updates.filter(
    ({record, previous}) => !_.isMatch(record, previous),
  );
  if (changes.length === 0) {
    return;
  }
  const drafts = await context.store.documents.lockDrafts(context.orgId);
  const draftClientIds = new Set(_.map(drafts, 'clientId'));
  for (const {record, previous} of changes) {
    if (draftClientIds.has(record.id)) {
      await recalculateClientDrafts(context, record, previous);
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
    await recalculateDrafts(context, updates);
    announceChange(context, 'clients', await getAudience(context, updates));
  },
};
