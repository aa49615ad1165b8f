import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';

const BATCH_SIZE = 2000;

export const statementImport = {
  kind: 'statement',
  loadLookups: async ({store, orgId}, {dates}) => ({
    storedLines: await store.bankLines.listOnDates(orgId, dates),
  }),
  async savePlan(context, {records}, importId) {
    for (const batch of _.chunk(records, BATCH_SIZE)) {
      await context.store.bankLines.insertMany(context.orgId, importId, batch);
    }
    announceChange(context, 'bankLines', FINANCE_TEAM);
  },
};
