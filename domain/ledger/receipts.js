import {
  addMoney,
  formatRupees,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {getUsedAmount} from './allocations.js';

export const HOME_CURRENCY = 'INR';

const RECEIPT_DEFAULTS = {
  reference: null,
  currency: HOME_CURRENCY,
  chargesInr: ZERO,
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
      total: formatRupees(sumMoneyBy(transfer.allocations, 'amount')),
    });
  }
  if (isPositive(unallocated) && !transfer.onAccount) {
    throw new Refusal('on_account_required', {
      amount: formatRupees(unallocated),
    });
  }
  if (isZero(unallocated) && transfer.onAccount) {
    throw new Refusal('nothing_on_account', {
      total: formatRupees(transfer.amount),
    });
  }
}

/** Returns a receipt from which its `allocations` are already taken. */
export function completeReceipt({allocations, ...fields}) {
  const tds = fields.voucher?.tds ?? ZERO;
  return {
    ...RECEIPT_DEFAULTS,
    ...fields,
    originalAmount: fields.amount,
    receivedInr: fields.amount,
    tds,
    unapplied: addMoney(calculateUnallocated({...fields, allocations}), tds),
  };
}

export const deductFromReceipt = (receipt, allocation) => ({
  ...receipt,
  unapplied: subtractMoney(receipt.unapplied, getUsedAmount(allocation)),
});

export const restoreToReceipt = (receipt, allocation) => ({
  ...receipt,
  unapplied: addMoney(receipt.unapplied, getUsedAmount(allocation)),
});

/** Returns `receipt` without the money of `payment`, which never came. */
export function lowerReceipt(receipt, payment) {
  const amount = subtractMoney(receipt.amount, payment.amount);
  return {...receipt, amount, receivedInr: amount};
}
