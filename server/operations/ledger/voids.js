import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {isInLockedReturn} from '@kaambahi/domain/gst/advanceEvents';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {assertReceiptStanding} from '@kaambahi/domain/ledger/onAccount';
import {lowerReceipt, restoreToReceipt} from '@kaambahi/domain/ledger/receipts';
import {subtractMoney, ZERO} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {reopenBankLine} from '../bankLines/status.js';
import {loadPeriodLocks} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {lockInvoices, lockLedgerRecord} from './locks.js';
import {
  postOwnCredit,
  postOwnCredits,
  postVoid,
  publishLedgerChange,
  recordAllocationHistory,
} from './posting.js';
import {getPayment, getReceipt} from './reading.js';

/**
 * Voids `receipt`, as `getReceipt` returned it under the ledger's lock, with all of its payments.
 * One that `isReplaced` is reversed only if its month is closed. An open month would count the money twice.
 */
export async function postReceiptVoid(
  context,
  receipt,
  {reason, isReplaced = false},
) {
  const {store, now, today} = context;
  assertReceiptStanding(receipt);
  if (receipt.refunds.some(isStanding)) {
    throw new Refusal('receipt_has_refunds');
  }
  const locks = await loadPeriodLocks(context);
  const isTaxLocked = isInLockedReturn(receipt, locks);
  const isReversed =
    isDateClosed(locks, receipt.date) || (isTaxLocked && !isReplaced);
  const voiding = {
    voidReason: reason,
    voidDate: isReversed ? today : receipt.date,
  };

  await lockInvoices(context, receipt.shares);
  for (const payment of receipt.items.filter(isStanding)) {
    const voided = await postVoid(context, payment, {
      ...voiding,
      voidKind: 'source',
    });
    await recordAllocationHistory(context, voided, 'voided');
  }
  await store.receipts.updateState({
    ...receipt,
    ...voiding,
    voidedAt: now,
    voidReturnDate: isTaxLocked ? today : receipt.returnDate,
    unapplied: ZERO,
    unappliedInr: ZERO,
    bankLineId: null,
  });
  await reopenBankLine(context, receipt, receipt.receivedInr);
  await recordHistory(context, receipt.id, 'receipt_voided', {
    amount: receipt.amount,
    reason,
  });
  publishLedgerChange(context);
}

export async function voidReceipt(context, {id, reason}) {
  const receipt = await lockLedgerRecord(context, getReceipt, id);
  await postReceiptVoid(context, receipt, {reason});
  await postOwnCredits(context, receipt.shares);
  return getReceipt(context, {id});
}

async function lockStandingPayment(context, id) {
  const payment = await lockLedgerRecord(context, getPayment, id);
  if (!isStanding(payment)) {
    throw new Refusal('payment_already_voided');
  }
  return {payment, receipt: await getReceipt(context, {id: payment.receiptId})};
}

async function postShareVoid(context, {receipt, payment}, reason) {
  const lowered = lowerReceipt(receipt, payment);
  const voided = await postVoid(context, payment, {
    voidKind: 'void',
    voidReason: reason,
    voidChargesInr: subtractMoney(receipt.chargesInr, lowered.chargesInr),
  });
  await context.store.receipts.updateState(lowered);
  await reopenBankLine(
    context,
    receipt,
    subtractMoney(receipt.receivedInr, lowered.receivedInr),
  );
  await recordAllocationHistory(context, voided, 'voided');
  publishLedgerChange(context);
}

/** Says that the payment's money never came. */
export async function voidPayment(context, {id, reason}) {
  const {payment, receipt} = await lockStandingPayment(context, id);
  // A numbered voucher cannot be lowered.
  if (payment.advanceUse) {
    throw new Refusal('payment_from_advance', {number: receipt.voucherNumber});
  }
  await (payment.amount === receipt.amount
    ? postReceiptVoid(context, receipt, {reason})
    : postShareVoid(context, {receipt, payment}, reason));
  await postOwnCredit(context, payment.invoiceId);
  return getPayment(context, {id});
}

/** Says that the payment's money came for something else, and puts it on the client's account. */
export async function unapplyPayment(context, {id, reason}) {
  const {payment, receipt} = await lockStandingPayment(context, id);
  const unapplied = await postVoid(context, payment, {
    voidKind: 'unapply',
    voidReason: reason,
  });
  await context.store.receipts.updateState(restoreToReceipt(receipt, payment));
  await postOwnCredit(context, payment.invoiceId);
  await recordAllocationHistory(context, unapplied, 'unapplied');
  publishLedgerChange(context);
  return unapplied;
}
