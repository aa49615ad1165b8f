import {announceChange, FINANCE_TEAM} from '../changes.js';

export const itemImport = {
  kind: 'items',
  lockRecords: ({store, orgId}) => store.imports.lockItems(orgId),
  loadLookups: async ({store, orgId}) => ({
    organisation: await store.organisations.find(orgId),
    items: await store.items.list(orgId, {}),
  }),
  async savePlan(context, {records}) {
    await context.store.imports.saveItems(records);
    announceChange(context, 'items', FINANCE_TEAM);
  },
};
