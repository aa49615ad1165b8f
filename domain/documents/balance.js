import {
  addMoney,
  formatRupees,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  sumMoney,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {assertIssued} from './status.js';

function getPaymentStatus(total, balance) {
  if (isZero(balance)) {
    return 'paid';
  }
  return balance === total ? 'issued' : 'partially_paid';
}

/** The one definition of an issued invoice's balance and status. */
export function recalculateBalance(invoice) {
  const {total, amountPaid, amountTds, amountAdjusted} = invoice;
  const balance = subtractMoney(
    total,
    sumMoney([amountPaid, amountTds, amountAdjusted]),
  );
  return {...invoice, balance, status: getPaymentStatus(total, balance)};
}

/** Returns `{kind, amount}` for each non-zero part of total − balance. */
export const listSettlements = ({
  amountPaid,
  amountTds,
  amountAdjusted,
  amountWrittenOff,
}) =>
  [
    {kind: 'received', amount: amountPaid},
    {kind: 'tds', amount: amountTds},
    {kind: 'credited', amount: subtractMoney(amountAdjusted, amountWrittenOff)},
    {kind: 'written_off', amount: amountWrittenOff},
  ].filter(({amount}) => isPositive(amount));

function assertPaymentFits({balance}, amount, tds) {
  if (isGreater(amount, balance)) {
    throw new Refusal('payment_exceeds_balance', {
      balance: formatRupees(balance),
    });
  }
  const maxTds = subtractMoney(balance, amount);
  if (isGreater(tds, maxTds)) {
    throw new Refusal('tds_exceeds_balance', {
      balance: formatRupees(balance),
      maxTds: formatRupees(maxTds),
    });
  }
}

export function applyPayment(invoice, payment, today) {
  if (invoice.type !== 'invoice') {
    throw new Refusal('payment_requires_invoice');
  }
  assertIssued(invoice);
  if (payment.date > today) {
    throw new Refusal('payment_future_dated');
  }
  const tds = payment.tds ?? ZERO;
  assertPaymentFits(invoice, payment.amount, tds);
  return recalculateBalance({
    ...invoice,
    amountPaid: addMoney(invoice.amountPaid, payment.amount),
    amountTds: addMoney(invoice.amountTds, tds),
  });
}

export function reversePayment(invoice, payment) {
  if (payment.voidedAt) {
    throw new Refusal('payment_already_voided');
  }
  return recalculateBalance({
    ...invoice,
    amountPaid: subtractMoney(invoice.amountPaid, payment.amount),
    amountTds: subtractMoney(invoice.amountTds, payment.tds ?? ZERO),
  });
}

const addAdjustedAmount = (invoice, kind, amount) =>
  recalculateBalance({
    ...invoice,
    amountAdjusted: addMoney(invoice.amountAdjusted, amount),
    amountWrittenOff: addMoney(
      invoice.amountWrittenOff,
      kind === 'write_off' ? amount : ZERO,
    ),
  });

/** Lowers the balance by applied credit or a write-off. */
export function applyAdjustment(invoice, {kind, amount}) {
  assertIssued(invoice);
  if (isGreater(amount, invoice.balance)) {
    throw new Refusal('adjustment_exceeds_balance', {
      number: invoice.number,
      balance: formatRupees(invoice.balance),
    });
  }
  return addAdjustedAmount(invoice, kind, amount);
}

export const reverseAdjustment = (invoice, {kind, amount}) =>
  addAdjustedAmount(invoice, kind, subtractMoney(ZERO, amount));

/** Returns the code of the refusal that stops `invoice` being cancelled, or null. */
export function getCancellationBlocker(invoice, {hasPayments, hasCreditNotes}) {
  if (hasPayments) {
    return 'invoice_has_payments';
  }
  if (hasCreditNotes) {
    return 'invoice_has_credit_notes';
  }
  return isPositive(invoice.amountAdjusted) ? 'invoice_has_adjustments' : null;
}

export function applyCancellation(invoice, settlements) {
  assertIssued(invoice);
  const refusalCode = getCancellationBlocker(invoice, settlements);
  if (refusalCode) {
    throw new Refusal(refusalCode, {number: invoice.number});
  }
  return {...invoice, status: 'cancelled', balance: ZERO, pdfUrl: null};
}
