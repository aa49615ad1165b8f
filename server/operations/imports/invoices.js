import {splitSeriesNumber} from '@kaambahi/domain/imports/series';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {postOpeningPayments} from '../ledger/posting.js';
import {buildRecord} from '../records.js';
import {buildInvoice} from './invoiceRecord.js';
import {listRecords} from './plan.js';

const BATCH_SIZE = 1000;

const buildHistoryEvent = (context, {id, balance}) =>
  buildRecord(context, {
    recordId: id,
    action: 'imported',
    details: {balance},
    memberId: context.member.id,
    createdAt: context.now,
  });

export async function saveInvoices(context, plan, importId) {
  const {store, orgId} = context;
  await store.imports.saveClients(plan.newClients);
  // Built in batches, because a whole document is many times larger than its row.
  for (const records of _.chunk(listRecords(plan.outcomes), BATCH_SIZE)) {
    const invoices = records.map(record =>
      buildInvoice(context, plan.organisation, record),
    );
    await store.imports.insertInvoices(invoices);
    await postOpeningPayments(context, invoices);
    await store.imports.insertHistory(
      invoices.map(invoice => buildHistoryEvent(context, invoice)),
    );
  }
  await store.importedNumbers.insertMany(
    orgId,
    importId,
    plan.numbers.map(number => ({number, ...splitSeriesNumber(number)})),
  );
  for (const opening of plan.openings) {
    await store.counters.saveNextSequence({orgId, ...opening});
  }
  for (const resource of ['documents', 'clients', 'organisation']) {
    announceChange(context, resource, FINANCE_TEAM);
  }
}
