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

export const loadReturnRecords = async (context, period) => ({
  period,
  documents: await context.store.gstReturns.listDocuments(
    context.orgId,
    period,
  ),
  advances: await loadAdvances(context, period),
});
