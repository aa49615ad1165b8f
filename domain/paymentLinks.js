import {formatDate} from './dateFormats.js';
import {assertIssued} from './documents/status.js';
import {formatRupees, isPositive, subtractMoney, sumMoneyBy} from './money.js';
import {Refusal} from './refusals/index.js';
import {removeSeparators} from './text.js';

/** For each invoice. */
export const MAX_WAITING_REPORT_COUNT = 10;

export const hasPaymentDetails = ({upiId, bankAccountNumber}) =>
  Boolean(upiId || bankAccountNumber);

export function assertPayable(invoice) {
  assertIssued(invoice);
  if (!isPositive(invoice.balance)) {
    throw new Refusal('invoice_has_no_balance', {number: invoice.number});
  }
}

/** Zero or negative when `waitingReports` cover the whole balance. */
export const calculateUnreportedBalance = (invoice, waitingReports) =>
  subtractMoney(invoice.balance, sumMoneyBy(waitingReports, 'amount'));

const normaliseReference = reference =>
  removeSeparators(reference ?? '').toUpperCase();

/** Ignores case, spaces and hyphens, which vary with who typed the reference. */
export const findByReference = (records, reference) =>
  records.find(
    record =>
      normaliseReference(record.reference) === normaliseReference(reference),
  );

/** `payments` are one invoice's, of any method. A voided one frees its reference. */
export function assertReferenceUnused(payments, reference) {
  const standingPayments = payments.filter(payment => !payment.voidedAt);
  const duplicate = findByReference(standingPayments, reference);
  if (duplicate) {
    throw new Refusal('payment_reference_recorded', {
      amount: formatRupees(duplicate.amount),
    });
  }
}

/** A form submitted twice is harmless. The same reference with other values is not. */
export function assertSameReport(report, {amount, date}) {
  if (report.amount !== amount || report.date !== date) {
    throw new Refusal('payment_reference_reported', {
      amount: formatRupees(report.amount),
      date: formatDate(report.date),
    });
  }
}
