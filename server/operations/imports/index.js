import _ from 'lodash';
import {readTable} from '../../spreadsheets/table.js';
import {planClients, saveClients} from './clients.js';
import {CLIENT_COLUMNS, INVOICE_COLUMNS, ITEM_COLUMNS} from './columns.js';
import {planInvoices, saveInvoices} from './invoices.js';
import {planItems, saveItems} from './items.js';
import {summariseOutcomes} from './plan.js';

/** A preview and an import make the same plan. Only an import locks and saves. */
const createImport =
  ({columns, lockRecords = _.noop, createPlan, savePlan}) =>
  async (context, {dryRun, ...input}) => {
    const table = readTable(input, columns);
    if (!dryRun) {
      // Excludes other imports, Issue and changes of numbering until commit.
      await context.store.organisations.lock(context.orgId);
      await lockRecords(context);
    }
    const plan = await createPlan(context, table, input);
    if (!dryRun) {
      await savePlan(context, plan);
    }
    return {
      ...summariseOutcomes(plan.outcomes),
      ...plan.totals,
      layout: table.layout,
    };
  };

export const importClients = createImport({
  columns: CLIENT_COLUMNS,
  lockRecords: ({store, orgId}) => store.imports.lockClients(orgId),
  createPlan: planClients,
  savePlan: saveClients,
});

export const importItems = createImport({
  columns: ITEM_COLUMNS,
  lockRecords: ({store, orgId}) => store.imports.lockItems(orgId),
  createPlan: planItems,
  savePlan: saveItems,
});

export const importInvoices = createImport({
  columns: INVOICE_COLUMNS,
  createPlan: planInvoices,
  savePlan: saveInvoices,
});
