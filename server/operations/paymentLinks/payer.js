import {filterByReference} from '@kaambahi/domain/ledger/references';
import {
  assertReferenceUnused,
  assertReportFits,
  assertSameReport,
  MAX_WAITING_REPORT_COUNT,
} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {consumeAttempt} from '../accounts/rateLimits.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {getDocumentPdf} from '../documents/pdf.js';
import {getDocument} from '../documents/reading.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {lockDocumentLedger, lockInvoice} from '../ledger/locks.js';
import {listStandingPayments} from '../ledger/reading.js';
import {assertTransferUnrecorded} from '../ledger/references.js';
import {findMediaByUrl} from '../media.js';
import {buildRecord, requireRecord} from '../records.js';
import {listWaitingReports} from './reports.js';

const TOKEN_PATTERN = /^[\w-]{1,100}$/;

/**
 * A payer has no session: the token selects both the organisation and the invoice.
 * The request counts towards the link's limit in the rate limiter `limiterName`.
 */
async function resolveToken(publicContext, token, limiterName) {
  const link = requireRecord(
    TOKEN_PATTERN.test(token) &&
      (await publicContext.store.paymentLinks.findByToken(token)),
  );
  await consumeAttempt(publicContext.rateLimiters[limiterName], link.id);
  return {link, context: {...publicContext, orgId: link.orgId}};
}

export async function getLinkDetails(publicContext, {token}) {
  const {link, context} = await resolveToken(publicContext, token, 'linkViews');
  const {store, orgId, today} = context;
  const {invoiceId} = link;
  const invoice = await getDocument(context, {id: invoiceId});
  return {
    today,
    invoice,
    replacedNumber: invoice.replacedNumber,
    // Current, not frozen: the account on an old invoice may have been closed.
    organisation: await store.organisations.find(orgId),
    payments: await listStandingPayments(context, invoiceId),
    waitingReports: await listWaitingReports(context, invoiceId),
  };
}

export async function getLinkPdf(publicContext, {token}) {
  const {link, context} = await resolveToken(
    publicContext,
    token,
    'linkDownloads',
  );
  return getDocumentPdf(context, {id: link.invoiceId});
}

export async function getLinkLogo(publicContext, {token}) {
  const {context} = await resolveToken(publicContext, token, 'linkViews');
  const {logoUrl} = await context.store.organisations.find(context.orgId);
  return findMediaByUrl(context, requireRecord(logoUrl));
}

export async function savePaymentReport(
  context,
  {id: linkId, invoiceId},
  fields,
) {
  const {store, now, today} = context;
  await lockDocumentLedger(context, invoiceId);
  const invoice = await lockInvoice(context, invoiceId);
  assertReportFits(invoice, fields, today);
  assertReferenceUnused(
    await listStandingPayments(context, invoiceId),
    fields.reference,
  );
  await assertTransferUnrecorded(context, {
    ...fields,
    clientId: invoice.clientId,
    allocations: [{invoiceId}],
  });

  const waitingReports = await listWaitingReports(context, invoiceId);
  const [duplicate] = filterByReference(waitingReports, fields.reference);
  if (duplicate) {
    assertSameReport(duplicate, fields);
    return;
  }
  if (waitingReports.length >= MAX_WAITING_REPORT_COUNT) {
    throw new Refusal('too_many_payment_reports', {
      maxCount: MAX_WAITING_REPORT_COUNT,
    });
  }

  await store.paymentReports.insert(
    buildRecord(context, {
      ...fields,
      linkId,
      invoiceId,
      status: 'waiting',
      receiptId: null,
      paymentId: null,
      createdAt: now,
    }),
  );
  announceChange(context, 'paymentReports', FINANCE_TEAM);
  await notifyFinanceTeam(context, {
    kind: 'payment_reported',
    recordId: invoiceId,
    params: {
      number: invoice.number,
      amount: fields.amount,
      currency: invoice.currency,
    },
  });
}

export async function reportPayment(publicContext, {token, ...fields}) {
  const {link, context} = await resolveToken(
    publicContext,
    token,
    'paymentReports',
  );
  await runInTransaction(context, transaction =>
    savePaymentReport(transaction, link, fields),
  );
}
