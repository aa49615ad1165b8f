import _ from 'lodash';
import {
  addMoney,
  calculateShare,
  formatMoney,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {getUsedAmount} from './allocations.js';
import {
  getReceiptValue,
  resolveReceivedInr,
  valueAllocations,
} from './exchange.js';

const RECEIPT_DEFAULTS = {
  openingKind: null,
  importId: null,
  importKey: null,
  reference: null,
  certificateNumber: null,
  bankLineId: null,
  bankReference: null,
  replacesId: null,
  voucherNumber: null,
  voucher: null,
  returnDate: null,
  voidedAt: null,
  voidReason: null,
  voidDate: null,
  voidReturnDate: null,
};

/** Returns the part of a transfer that its `allocations` leave. It is negative if they take too much. */
export const calculateUnallocated = ({amount, allocations}) =>
  subtractMoney(amount, sumMoneyBy(allocations, 'amount'));

/** Money for a single invoice may be only that invoice's part of its transfer. */
export const isForSingleInvoice = ({allocations, onAccount}) =>
  !onAccount && allocations.length === 1;

/** Checks that the allocations and `onAccount` explain the whole transfer. */
export function assertTransferExplained(transfer) {
  const unallocated = calculateUnallocated(transfer);
  if (isGreater(ZERO, unallocated)) {
    throw new Refusal('allocations_exceed_amount', {
      total: formatMoney(
        sumMoneyBy(transfer.allocations, 'amount'),
        transfer.currency,
      ),
    });
  }
  if (isPositive(unallocated) && !transfer.onAccount) {
    throw new Refusal('on_account_required', {
      amount: formatMoney(unallocated, transfer.currency),
    });
  }
  if (isZero(unallocated) && transfer.onAccount) {
    throw new Refusal('nothing_on_account', {
      total: formatMoney(transfer.amount, transfer.currency),
    });
  }
}

/** Returns `fields` in the client's `currency`, with the rupees received and each allocation's value. */
export function valueTransfer(fields, currency) {
  const typed = {...fields, currency, chargesInr: fields.chargesInr ?? ZERO};
  const transfer = {...typed, receivedInr: resolveReceivedInr(typed)};
  return {...transfer, allocations: valueAllocations(transfer)};
}

/** As `calculateUnallocated`, in rupees, for the result of `valueTransfer`. */
export const calculateUnallocatedInr = transfer =>
  subtractMoney(
    getReceiptValue(transfer),
    sumMoneyBy(transfer.allocations, 'amountInr'),
  );

/** Turns the result of `valueTransfer` into a receipt from which its `allocations` are already taken. */
export function completeReceipt(transfer) {
  const tds = transfer.voucher?.tds ?? ZERO;
  return {
    ...RECEIPT_DEFAULTS,
    ..._.omit(transfer, 'allocations'),
    originalAmount: transfer.amount,
    tds,
    unapplied: addMoney(calculateUnallocated(transfer), tds),
    unappliedInr: addMoney(calculateUnallocatedInr(transfer), tds),
  };
}

const combineUse = (receipt, allocation, combineAmounts) => ({
  ...receipt,
  unapplied: combineAmounts(receipt.unapplied, getUsedAmount(allocation)),
  unappliedInr: combineAmounts(
    receipt.unappliedInr,
    getUsedAmount({...allocation, amount: allocation.amountInr}),
  ),
});

export const deductFromReceipt = (receipt, allocation) =>
  combineUse(receipt, allocation, subtractMoney);

export const restoreToReceipt = (receipt, allocation) =>
  combineUse(receipt, allocation, addMoney);

/** Returns `receipt` without the money of `payment`, which never came, and without its share of the charges. */
export function lowerReceipt(receipt, payment) {
  const previousValue = getReceiptValue(receipt);
  const value = subtractMoney(previousValue, payment.amountInr);
  const chargesInr = isZero(receipt.chargesInr)
    ? ZERO
    : calculateShare(receipt.chargesInr, value, previousValue);
  return {
    ...receipt,
    amount: subtractMoney(receipt.amount, payment.amount),
    receivedInr: subtractMoney(value, chargesInr),
    chargesInr,
  };
}
