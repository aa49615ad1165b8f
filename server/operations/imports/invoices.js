import {OPENING_METHOD} from '@kaambahi/domain/ledger/openingMoney';
import {completeReceipt, valueTransfer} from '@kaambahi/domain/ledger/receipts';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {postOpeningPayments} from '../ledger/posting.js';
import {buildRecord} from '../records.js';
import {recordBatchHistory} from './history.js';
import {buildInvoice} from './invoiceRecord.js';

const BATCH_SIZE = 100;

/** What an invoice import, or its undo, can change. */
export const INVOICE_IMPORT_RESOURCES = [
  'documents',
  'payments',
  'clients',
  'organisation',
];

const loadLookups = async ({store, orgId}, {numbers, documentNumbers}) => ({
  organisation: await store.organisations.find(orgId),
  // Read before the documents, so that a number issued meanwhile counts as ahead in its series.
  counters: await store.counters.list(orgId),
  documents: await store.imports.listDocumentsByNumbers(orgId, documentNumbers),
  clients: await store.imports.listClients(orgId),
  openingMoney: await store.importedRecords.listOpeningMoney(orgId),
  knownNumberCount: await store.importedNumbers.countKnown(orgId, numbers),
});

/** Makes Issue wait in the series that the plan opens. Returns false if one has started since planning. */
async function lockOpenedSeries({store, orgId}, {openings}) {
  const counters = [];
  for (const opening of openings) {
    counters.push(await store.counters.lock({orgId, ...opening}));
  }
  return !_.some(counters, 'hasStarted');
}

async function saveOpeningMoney(context, records, importId) {
  for (const batch of _.chunk(records, BATCH_SIZE)) {
    const receipts = batch.map(record =>
      buildRecord(
        context,
        completeReceipt(
          valueTransfer(
            {
              ...record,
              importId,
              method: OPENING_METHOD,
              isWhole: true,
              allocations: [],
            },
            record.currency,
          ),
        ),
      ),
    );
    for (const receipt of receipts) {
      await context.store.receipts.insert(receipt);
    }
    await recordBatchHistory(context, receipts, 'imported', ({amount}) => ({
      amount,
    }));
  }
}

async function saveInvoices(context, plan, importId) {
  const {store, orgId} = context;
  await store.imports.saveClients(plan.newClients);
  const clientsById = new Map(plan.clients.map(client => [client.id, client]));
  // Built in batches, because a whole document is many times larger than its row.
  for (const records of _.chunk(plan.records, BATCH_SIZE)) {
    const invoices = records.map(record =>
      buildInvoice(context, plan.organisation, {
        importId,
        client: clientsById.get(record.clientId),
        ...record,
      }),
    );
    await store.imports.insertInvoices(invoices);
    await postOpeningPayments(context, invoices);
    await recordBatchHistory(context, invoices, 'imported', ({balance}) => ({
      balance,
    }));
  }
  await saveOpeningMoney(context, plan.openingMoney, importId);
  await store.importedNumbers.insertMany(orgId, importId, plan.numbers);
  for (const opening of plan.openings) {
    await store.counters.saveNextSequence({orgId, ...opening});
  }
  for (const resource of INVOICE_IMPORT_RESOURCES) {
    announceChange(context, resource, FINANCE_TEAM);
  }
}

export const invoiceImport = {
  kind: 'invoices',
  loadLookups,
  confirmPlan: lockOpenedSeries,
  savePlan: saveInvoices,
};
