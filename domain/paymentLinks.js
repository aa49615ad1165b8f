import _ from 'lodash';
import {paysByRemittance} from './clients.js';
import {formatDate} from './dateFormats.js';
import {assertIssued} from './documents/status.js';
import {assertDatedSince, isStanding} from './ledger/allocations.js';
import {assertNotFutureDated, assertPaymentFits} from './ledger/payments.js';
import {filterByReference} from './ledger/references.js';
import {
  formatMoney,
  isPositive,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from './money.js';
import {Refusal} from './refusals/index.js';

/** For each invoice. */
export const MAX_WAITING_REPORT_COUNT = 10;

/** True if `seller` has a way to be paid that `client` can use. Without `client`, one in India is assumed. */
export const hasPaymentDetails = (seller, client = {}) =>
  Boolean(
    seller.bankAccountNumber ||
    (paysByRemittance(client) ? seller.foreignPaymentDetails : seller.upiId),
  );

export function assertPayable(invoice) {
  assertIssued(invoice);
  if (!isPositive(invoice.balance)) {
    throw new Refusal('invoice_has_no_balance', {number: invoice.number});
  }
}

export function assertReportFits(invoice, {amount, date}, today) {
  assertPayable(invoice);
  assertNotFutureDated({date}, today);
  assertDatedSince(invoice, date, today);
  assertPaymentFits(invoice, {amount, tds: ZERO});
}

/** Zero or negative when `waitingReports` cover the whole balance. */
export const calculateUnreportedBalance = (invoice, waitingReports) =>
  subtractMoney(invoice.balance, sumMoneyBy(waitingReports, 'amount'));

/** `payments` are one invoice's. On a link, even a short reference is taken only once. */
export function assertReferenceUnused(payments, reference) {
  const [duplicate] = filterByReference(payments.filter(isStanding), reference);
  if (duplicate) {
    throw new Refusal('payment_reference_recorded', {
      amount: formatMoney(duplicate.amount, duplicate.currency),
      number: duplicate.invoiceNumber,
    });
  }
}

/**
 * Returns those of the waiting `reports` with the reference of `transfer` whose money it records. A
 * client may report one transfer on several invoices, so a part of it settles only its own report.
 */
export function selectSettledReports(reports, transfer, {isIdentified}) {
  if (isIdentified && transfer.isWhole) {
    return reports;
  }
  const ownReports = reports.filter(({invoiceId}) =>
    _.some(transfer.allocations, {invoiceId}),
  );
  return isIdentified && ownReports.length === 0
    ? _.take(_.filter(reports, {amount: transfer.amount}))
    : ownReports;
}

/** A form submitted twice is harmless. The same reference with other values is not. */
export function assertSameReport(report, {amount, date}) {
  if (report.amount !== amount || report.date !== date) {
    throw new Refusal('payment_reference_reported', {
      amount: formatMoney(report.amount, report.currency),
      date: formatDate(report.date),
    });
  }
}
