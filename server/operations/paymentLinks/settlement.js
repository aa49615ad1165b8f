import {
  assertReferenceUnused,
  findByReference,
} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {lockDocument} from '../documents/reading.js';
import {resolveNotifications} from '../notifications.js';
import {recordPayment} from '../payments.js';
import {requireRecord} from '../records.js';
import {getPaymentReport, listWaitingReports} from './reports.js';

/** An invoice's lock also guards its reports, so the report is read again under it. */
async function lockWaitingReport(context, id) {
  const {invoiceId} = await getPaymentReport(context, {id});
  await lockDocument(context, invoiceId);
  const report = await getPaymentReport(context, {id});
  if (report.status !== 'waiting') {
    throw new Refusal('payment_report_resolved', {status: report.status});
  }
  return report;
}

export async function resolveReport(context, report, status, paymentId = null) {
  const resolvedReport = {...report, status, paymentId};
  await context.store.paymentReports.saveResolution(resolvedReport);
  if (_.isEmpty(await listWaitingReports(context, report.invoiceId))) {
    await resolveNotifications(context, {
      recordId: report.invoiceId,
      kinds: ['payment_reported'],
    });
  }
  announceChange(context, 'paymentReports', FINANCE_TEAM);
  return resolvedReport;
}

/** The caller holds the invoice's lock. */
async function recordLinkPayment(context, {linkId, invoiceId}, fields) {
  const payments = await context.store.payments.list(context.orgId, {
    invoiceId,
  });
  assertReferenceUnused(payments, fields.reference);
  return recordPayment(context, {
    ...fields,
    invoiceId,
    method: 'link',
    gatewayLinkId: linkId,
  });
}

/** Records the payment, and confirms a waiting report with the same reference. */
export async function settlePaymentLink(context, {linkId, ...fields}) {
  const {invoiceId} = requireRecord(
    await context.store.paymentLinks.find(context.orgId, linkId),
  );
  await lockDocument(context, invoiceId);
  const payment = await recordLinkPayment(context, {linkId, invoiceId}, fields);

  const waitingReports = await listWaitingReports(context, invoiceId);
  const report = findByReference(waitingReports, fields.reference);
  if (report) {
    await resolveReport(context, report, 'confirmed', payment.id);
  }
  return payment;
}

/** `corrections` apply to the payment. The report keeps what the payer typed. */
export async function confirmPaymentReport(context, {id, ...corrections}) {
  const report = await lockWaitingReport(context, id);
  const payment = await recordLinkPayment(context, report, {
    ..._.pick(report, ['amount', 'date', 'reference']),
    ...corrections,
  });
  await resolveReport(context, report, 'confirmed', payment.id);
  return getPaymentReport(context, {id});
}

export const dismissPaymentReport = async (context, {id}) =>
  resolveReport(context, await lockWaitingReport(context, id), 'dismissed');
