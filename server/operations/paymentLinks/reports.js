import {filterByReference} from '@kaambahi/domain/ledger/references';
import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import {selectSettledReports} from '@kaambahi/domain/paymentLinks';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {identifiesTransfer} from '../ledger/references.js';
import {resolveNotifications} from '../notifications.js';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';

export const listPaymentReports = ({store, orgId}, query) =>
  fetchPage(paymentReportListing, query, filter =>
    store.paymentReports.list(orgId, filter),
  );

export const getPaymentReport = async ({store, orgId}, {id}) =>
  requireRecord(await store.paymentReports.find(orgId, id));

export const listWaitingReports = ({store, orgId}, invoiceId) =>
  store.paymentReports.list(orgId, {invoiceId, status: 'waiting'});

/** A confirmation passes the `receipt` that records the report's money. The caller holds the ledger's lock. */
export async function resolveReport(context, report, receipt) {
  const {invoiceId} = report;
  const share = _.find(receipt?.shares, {invoiceId}) ?? receipt?.shares[0];
  const resolvedReport = {
    ...report,
    status: receipt ? 'confirmed' : 'dismissed',
    receiptId: receipt?.id ?? null,
    paymentId: share?.id ?? null,
  };
  await context.store.paymentReports.saveResolution(resolvedReport);
  // A report's notification belongs to its first invoice.
  if (!_.some(await listWaitingReports(context, invoiceId), {invoiceId})) {
    await resolveNotifications(context, {
      recordId: invoiceId,
      kinds: ['payment_reported'],
    });
  }
  announceChange(context, 'paymentReports', FINANCE_TEAM);
  return resolvedReport;
}

/** Confirms the waiting reports of `transfer`, however its money was recorded. */
export async function settleMatchingReports(context, transfer, receipt) {
  const {store, orgId} = context;
  const {clientId, reference} = transfer;
  if (!reference) {
    return;
  }
  const reports = filterByReference(
    await store.paymentReports.listWaitingByClient(orgId, clientId),
    reference,
  );
  const isIdentified =
    reports.length > 0 && (await identifiesTransfer(context, reference));
  for (const report of selectSettledReports(reports, transfer, {
    isIdentified,
  })) {
    await resolveReport(context, report, receipt);
  }
}
