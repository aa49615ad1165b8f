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

/** `creditNotes` are the uncancelled notes against `invoice`. */
export function applyCancellation(invoice, creditNotes) {
  const {number} = invoice;
  assertIssued(invoice);
  if (isPositive(addMoney(invoice.amountPaid, invoice.amountTds))) {
    throw new Refusal('invoice_has_payments', {number});
  }
  if (creditNotes.length > 0) {
    throw new Refusal('invoice_has_credit_notes', {number});
  }
  if (isPositive(invoice.amountAdjusted)) {
    throw new Refusal('invoice_has_adjustments', {number});
  }
  return {...invoice, status: 'cancelled', balance: ZERO, pdfUrl: null};
}
