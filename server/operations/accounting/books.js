import {applyFrequency} from '@kaambahi/domain/gst/filing';
import {getMonthPeriod} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {loadFiler, loadSupplies} from '../gstReturns/records.js';
import {loadTallySettings} from './tallySettings.js';

/** Runs `loadRecords` on one snapshot, so that no file has half of a write. */
export const readSnapshot = (context, loadRecords) =>
  runInTransaction(context, async snapshot => {
    await snapshot.store.accounting.startSnapshot();
    return loadRecords(snapshot);
  });

/** Loads the input of buildVouchers, with what names its ledgers. */
export async function loadBooks(context, month) {
  const {store, orgId} = context;
  const organisation = await loadFiler(context);
  const period = applyFrequency(getMonthPeriod(month), organisation);
  const allocations = await store.allocations.listActive(orgId, period);
  const receiptIds = _.uniq(_.compact(_.map(allocations, 'receiptId')));
  return {
    organisation,
    ...(await loadSupplies(context, period)),
    allocations,
    receipts: await store.receipts.listActive(orgId, period, receiptIds),
    clients: await store.accounting.listClients(orgId),
    chosenNames: (await loadTallySettings(context)).ledgerNames,
  };
}
