import {
  ADJUSTMENT_KINDS,
  getSettledAmount,
  isStanding,
} from '@kaambahi/domain/ledger/allocations';
import {getRefundableAmount} from '@kaambahi/domain/ledger/onAccount';
import {allocationListing} from '@kaambahi/domain/listings/allocations';
import {receiptListing} from '@kaambahi/domain/listings/receipts';
import {ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';

/** An adjustment's `amount` is what it settles, which for TDS is the tax. */
export const presentAdjustment = allocation => ({
  ...allocation,
  amount: getSettledAmount(allocation),
});

const listAllocations = ({store, orgId}, query) =>
  fetchPage(allocationListing, query, filter =>
    store.allocations.list(orgId, filter),
  );

export async function requireAllocation({store, orgId}, id, kinds) {
  const allocation = await store.allocations.find(orgId, id);
  return requireRecord(kinds.includes(allocation?.kind) && allocation);
}

export const listPayments = (context, query) =>
  listAllocations(context, {...query, kinds: ['payment']});

export const listStandingPayments = async ({store, orgId}, invoiceId) =>
  _.filter(
    await store.allocations.list(orgId, {invoiceId, kinds: ['payment']}),
    isStanding,
  );

export const getPayment = (context, {id}) =>
  requireAllocation(context, id, ['payment']);

export async function listAdjustments(context, query) {
  const page = await listAllocations(context, {
    ...query,
    kinds: ADJUSTMENT_KINDS,
  });
  return {...page, items: page.items.map(presentAdjustment)};
}

export const getAdjustment = async (context, {id}) =>
  presentAdjustment(await requireAllocation(context, id, ADJUSTMENT_KINDS));

export const listReceipts = ({store, orgId}, query) =>
  fetchPage(receiptListing, query, filter =>
    store.receipts.list(orgId, filter),
  );

export async function listReceiptHistory({store, orgId}, {id}) {
  requireRecord(await store.receipts.find(orgId, id));
  return {items: await store.history.listByRecord(orgId, id), next: null};
}

/** `items` are the receipt's payments, and they and `refunds` include voided ones. */
export async function getReceipt({store, orgId}, {id}) {
  const receipt = requireRecord(await store.receipts.find(orgId, id));
  const allocations = await store.allocations.list(orgId, {receiptId: id});
  const [items, refunds] = _.partition(allocations, {kind: 'payment'});
  return {
    ...receipt,
    items,
    refunds,
    refundable: isStanding(receipt)
      ? getRefundableAmount(receipt, allocations)
      : ZERO,
  };
}
