import _ from 'lodash';
import {readTable} from '../../spreadsheets/table.js';
import {planClients, saveClients} from './clients.js';
import {CLIENT_COLUMNS, ITEM_COLUMNS} from './columns.js';
import {INVOICE_COLUMNS} from './invoiceColumns.js';
import {correctInvoiceMapping} from './invoiceMapping.js';
import {planInvoices} from './invoicePlan.js';
import {saveInvoices} from './invoices.js';
import {planItems, saveItems} from './items.js';
import {summariseOutcomes} from './plan.js';
import {recordImport} from './records.js';

/** A preview and an import make the same plan. Only an import locks and saves. */
const createImport =
  ({
    kind,
    columns,
    correctMapping,
    lockRecords = _.noop,
    createPlan,
    savePlan,
  }) =>
  async (context, {dryRun, ...input}) => {
    const table = readTable(input, columns, correctMapping);
    if (!dryRun) {
      // Excludes other imports, Issue and changes of numbering until commit.
      await context.store.organisations.lock(context.orgId);
      await lockRecords(context);
    }
    const plan = await createPlan(context, table, input);
    if (!dryRun) {
      const importId = await recordImport(context, kind, input.file);
      await savePlan(context, plan, importId);
    }
    return {
      ...summariseOutcomes(plan.outcomes),
      ...plan.totals,
      layout: table.layout,
    };
  };

export const importClients = createImport({
  kind: 'clients',
  columns: CLIENT_COLUMNS,
  lockRecords: ({store, orgId}) => store.imports.lockClients(orgId),
  createPlan: planClients,
  savePlan: saveClients,
});

export const importItems = createImport({
  kind: 'items',
  columns: ITEM_COLUMNS,
  lockRecords: ({store, orgId}) => store.imports.lockItems(orgId),
  createPlan: planItems,
  savePlan: saveItems,
});

export const importInvoices = createImport({
  kind: 'invoices',
  columns: INVOICE_COLUMNS,
  correctMapping: correctInvoiceMapping,
  createPlan: planInvoices,
  savePlan: saveInvoices,
});
