import _ from 'lodash';
import {paysByRemittance} from './clients.js';
import {formatDate} from './dateFormats.js';
import {assertIssued} from './documents/status.js';
import {assertDatedSince, isStanding} from './ledger/allocations.js';
import {assertNotFutureDated, assertPaymentFits} from './ledger/payments.js';
import {filterByReference} from './ledger/references.js';
import {listReportedInvoiceIds} from './ledger/reportedTransfers.js';
import {formatMoney, isPositive} from './money.js';
import {Refusal} from './refusals/index.js';

/** For each invoice. */
const MAX_WAITING_REPORT_COUNT = 10;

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

export function assertReportFits(invoice, {amount, tds, date}, today) {
  assertPayable(invoice);
  assertNotFutureDated({date}, today);
  assertDatedSince(invoice, date, today);
  assertPaymentFits(invoice, {amount, tds});
}

/** Staff may type internal notes as a reference, so a client's pages show only one that was reported on a link. */
export const getPublicReference = ({method, reference}) =>
  method === 'link' ? reference : null;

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
  const ownReports = reports.filter(({allocations}) =>
    _.isEmpty(_.differenceBy(allocations, transfer.allocations, 'invoiceId')),
  );
  return isIdentified && ownReports.length === 0
    ? _.take(_.filter(reports, {amount: transfer.amount}))
    : ownReports;
}

/** A form submitted twice is harmless. The same reference with other values is not. */
export function assertSameReport(report, repeat) {
  const isSame =
    _.isMatch(report, _.pick(repeat, ['amount', 'tds', 'date'])) &&
    _.isEmpty(_.xorBy(report.allocations, repeat.allocations, 'invoiceId'));
  if (!isSame) {
    throw new Refusal('payment_reference_reported', {
      amount: formatMoney(report.amount, report.currency),
      date: formatDate(report.date),
    });
  }
}

export function assertBelowReportLimit(report, waitingReports) {
  const counts = _.countBy(waitingReports.flatMap(listReportedInvoiceIds));
  if (
    listReportedInvoiceIds(report).some(
      id => counts[id] >= MAX_WAITING_REPORT_COUNT,
    )
  ) {
    throw new Refusal('too_many_payment_reports', {
      maxCount: MAX_WAITING_REPORT_COUNT,
    });
  }
}
