import {filterByReference} from '@kaambahi/domain/ledger/references';
import {
  assertBelowReportLimit,
  assertReferenceUnused,
  assertSameReport,
} from '@kaambahi/domain/paymentLinks';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {listStandingPayments} from '../ledger/reading.js';
import {assertTransferUnrecorded} from '../ledger/references.js';
import {buildRecord} from '../records.js';

export async function assertReportUnpaid(context, {allocations, reference}) {
  for (const {invoiceId} of allocations) {
    assertReferenceUnused(
      await listStandingPayments(context, invoiceId),
      reference,
    );
  }
}

/**
 * Stores `report`, whose allocations fit their invoices, unless it repeats one of `waitingReports`.
 * `invoice` is the first that it pays. The caller holds the ledger's lock.
 */
export async function saveReport(context, report, {invoice, waitingReports}) {
  await assertReportUnpaid(context, report);
  await assertTransferUnrecorded(context, report);
  const [duplicate] = filterByReference(waitingReports, report.reference);
  if (duplicate) {
    assertSameReport(duplicate, report);
    return;
  }
  assertBelowReportLimit(report, waitingReports);

  await context.store.paymentReports.insert(
    buildRecord(context, {
      ...report,
      invoiceId: invoice.id,
      status: 'waiting',
      receiptId: null,
      paymentId: null,
      createdAt: context.now,
    }),
  );
  announceChange(context, 'paymentReports', FINANCE_TEAM);
  const otherCount = report.allocations.length - 1;
  await notifyFinanceTeam(context, {
    kind: 'payment_reported',
    recordId: invoice.id,
    params: {
      number: invoice.number,
      amount: report.amount,
      currency: invoice.currency,
      ...(otherCount > 0 && {otherCount}),
    },
  });
}
