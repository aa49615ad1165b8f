import {resolveReturnPeriod} from '@kaambahi/domain/gst/filing';
import {listCodeHolderIds} from '@kaambahi/domain/gst/gstr1/revisions';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';

/** Lists the advances that matter to `range`, each with its `allocations`. */
export async function loadAdvances({store, orgId}, range) {
  const receipts = await store.receipts.listAdvances(orgId, range);
  const allocationsByReceipt = _.groupBy(
    await store.allocations.listByReceipts(orgId, _.map(receipts, 'id')),
    'receiptId',
  );
  return receipts.map(receipt => ({
    ...receipt,
    allocations: allocationsByReceipt[receipt.id] ?? [],
  }));
}

/** Returns the organisation with its `filings`. */
export const loadFiler = async ({store, orgId}) => ({
  ...(await store.organisations.find(orgId)),
  filings: await store.gstReturns.listFilings(orgId),
});

export async function loadSupplies(context, period) {
  const {store, orgId} = context;
  const documents = await store.gstReturns.listDocuments(orgId, period);
  return {
    period,
    documents,
    advances: await loadAdvances(context, period),
    codes: await store.gstReturns.listCodes(
      orgId,
      listCodeHolderIds(documents),
    ),
  };
}

export async function loadPeriodRecords(context, {gstin}, period) {
  if (!gstin) {
    throw new Refusal('gstin_required');
  }
  return {gstin, ...(await loadSupplies(context, period))};
}

/** Loads what is filed for `period`. The result's own `period` may be its whole quarter. */
export async function loadReturnRecords(context, period) {
  const filer = await loadFiler(context);
  return loadPeriodRecords(context, filer, resolveReturnPeriod(period, filer));
}
