import {
  addMoney,
  formatRupees,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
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
  const balance = subtractMoney(invoice.total, invoice.amountPaid);
  return {
    ...invoice,
    balance,
    status: getPaymentStatus(invoice.total, balance),
  };
}

export function applyPayment(invoice, payment, today) {
  if (invoice.type !== 'invoice') {
    throw new Refusal('payment_requires_invoice');
  }
  assertIssued(invoice);
  if (payment.date > today) {
    throw new Refusal('payment_future_dated');
  }
  if (isGreater(payment.amount, invoice.balance)) {
    throw new Refusal('payment_exceeds_balance', {
      balance: formatRupees(invoice.balance),
    });
  }
  return recalculateBalance({
    ...invoice,
    amountPaid: addMoney(invoice.amountPaid, payment.amount),
  });
}

export function reversePayment(invoice, payment) {
  if (payment.voidedAt) {
    throw new Refusal('payment_already_voided');
  }
  return recalculateBalance({
    ...invoice,
    amountPaid: subtractMoney(invoice.amountPaid, payment.amount),
  });
}

export function applyCancellation(invoice) {
  assertIssued(invoice);
  if (isPositive(invoice.amountPaid)) {
    throw new Refusal('invoice_has_payments', {number: invoice.number});
  }
  return {...invoice, status: 'cancelled', balance: ZERO, pdfUrl: null};
}
