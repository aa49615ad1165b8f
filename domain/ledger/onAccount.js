import _ from 'lodash';
import {
  addMoney,
  fillInOrder,
  formatMoney,
  isGreater,
  isPositive,
  minMoney,
  subtractMoney,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {
  getGrossAmount,
  subtractAdvanceUses,
  takeFromAdvance,
} from './advances.js';
import {isStanding, isUndoneInLaterReturn} from './allocations.js';

/** Splits a receipt's unapplied amount into what is left of its `advance`, if any, and `excess`. */
function splitUnapplied({voucher, unapplied}, allocations) {
  const advance =
    voucher && subtractAdvanceUses(voucher, allocations.filter(isStanding));
  const gross = advance ? getGrossAmount(advance) : ZERO;
  return {
    advance: isPositive(gross) ? advance : null,
    excess: subtractMoney(unapplied, gross),
  };
}

/** An advance's TDS went to the government, so only its cash can be refunded. */
export function getRefundableAmount(receipt, allocations) {
  const {advance, excess} = splitUnapplied(receipt, allocations);
  return addMoney(excess, advance?.cash ?? ZERO);
}

export function assertReceiptStanding(receipt) {
  if (!isStanding(receipt)) {
    throw new Refusal('payment_already_voided');
  }
}

/**
 * Returns the `{amount, tds, advanceUse}` of a payment that applies the gross `amount`. The advance
 * goes first, because its tax would otherwise be paid twice. `allocations` are the receipt's.
 */
export function planApplication(receipt, allocations, {amount, tds}) {
  assertReceiptStanding(receipt);
  if (isGreater(amount, receipt.unapplied)) {
    throw new Refusal('amount_exceeds_unapplied', {
      unapplied: formatMoney(receipt.unapplied, receipt.currency),
    });
  }
  const {advance} = splitUnapplied(receipt, allocations);
  if (!advance) {
    return {amount, tds, advanceUse: null};
  }
  if (isPositive(tds)) {
    throw new Refusal('advance_has_own_tds');
  }
  const advanceUse = takeFromAdvance(
    advance,
    minMoney(amount, getGrossAmount(advance)),
  );
  return {
    amount: subtractMoney(amount, advanceUse.tds),
    tds: advanceUse.tds,
    advanceUse,
  };
}

/** Returns the `{amount, advanceUse}` of a refund. Excess goes first, because it needs no voucher. */
export function planRefund(receipt, allocations, amount) {
  assertReceiptStanding(receipt);
  const refundable = getRefundableAmount(receipt, allocations);
  if (isGreater(amount, refundable)) {
    throw new Refusal('refund_exceeds_cash', {
      refundable: formatMoney(refundable, receipt.currency),
    });
  }
  const {advance, excess} = splitUnapplied(receipt, allocations);
  const advanceAmount = subtractMoney(amount, excess);
  return {
    amount,
    advanceUse: isPositive(advanceAmount)
      ? takeFromAdvance(advance, advanceAmount, {isCashOnly: true})
      : null,
  };
}

/**
 * Returns the first day on which a use of `receipt` on `date` can count in a return.
 * Money that was unapplied late is on account only since that day.
 */
export const getEarliestUseDate = (receipt, allocations, date) =>
  _.max([
    date,
    receipt.returnDate ?? receipt.date,
    ..._.map(allocations.filter(isUndoneInLaterReturn), 'voidReturnDate'),
  ]);

/** Money on account and unused credit, which together can settle the client's invoices. */
export const getAccountCredit = ({unappliedAmount, creditOwed}) =>
  addMoney(unappliedAmount, creditOwed);

/** Returns `{creditNoteId or receiptId, amount}` for each source that `invoice` would draw on. */
export function planAccountUses(invoice, {notes, receipts}) {
  const sortOldestFirst = records => _.sortBy(records, ['date', 'id']);
  const sources = [
    ...sortOldestFirst(notes).map(({id, unusedCredit}) => ({
      creditNoteId: id,
      amount: unusedCredit,
    })),
    ...sortOldestFirst(receipts).map(({id, unapplied}) => ({
      receiptId: id,
      amount: unapplied,
    })),
  ];
  const amounts = fillInOrder(invoice.balance, _.map(sources, 'amount'));
  return sources
    .map((source, index) => ({...source, amount: amounts[index]}))
    .filter(({amount}) => isPositive(amount));
}
