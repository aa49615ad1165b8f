import _ from 'lodash';
import {Refusal} from '../refusals/index.js';
import {sharesReference} from './narration.js';

/** Returns the receipt with the payment that `allocation` names or repeats, or undefined. */
function findRecordingReceipt(line, {paymentId, invoiceId, amount}, receipts) {
  return paymentId
    ? _.find(receipts, {shares: [{id: paymentId, invoiceId, amount}]})
    : _.filter(receipts, {shares: [{invoiceId, amount}]}).find(receipt =>
        sharesReference(line, receipt),
      );
}

/**
 * Splits a confirmation of `line` into the `linkedReceipts` among the client's
 * `receipts`, and the `allocations` that are still to be recorded.
 */
export function separateRecorded(line, {receiptIds, allocations}, receipts) {
  const unlinked = _.filter(receipts, {bankLineId: null});
  const findReceipt = allocation =>
    findRecordingReceipt(line, allocation, unlinked);
  const [recorded, unrecorded] = _.partition(
    allocations,
    allocation => allocation.paymentId || findReceipt(allocation),
  );
  const linkedReceipts = _.uniq([
    ...receiptIds.map(id => _.find(unlinked, {id})),
    ...recorded.map(findReceipt),
  ]);
  if (linkedReceipts.includes(undefined)) {
    throw new Refusal('suggestion_stale');
  }
  return {linkedReceipts, allocations: unrecorded};
}
