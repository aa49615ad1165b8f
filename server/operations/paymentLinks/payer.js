import {applyPayment} from '@kaambahi/domain/documents/balance';
import {
  assertPayable,
  assertReferenceUnused,
  assertSameReport,
  findByReference,
  MAX_WAITING_REPORT_COUNT,
} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {consumeAttempt} from '../accounts/rateLimits.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {getDocumentPdf} from '../documents/pdf.js';
import {getDocument, lockDocument} from '../documents/reading.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {findMediaByUrl} from '../media.js';
import {buildRecord, requireRecord} from '../records.js';
import {listWaitingReports} from './reports.js';

const TOKEN_PATTERN = /^[\w-]{1,100}$/;

/** A payer has no session: the token selects both the organisation and the invoice. */
async function resolveToken(publicContext, token) {
  const link = requireRecord(
    TOKEN_PATTERN.test(token) &&
      (await publicContext.store.paymentLinks.findByToken(token)),
  );
  return {link, context: {...publicContext, orgId: link.orgId}};
}

export async function getLinkDetails(publicContext, {token}) {
  const {link, context} = await resolveToken(publicContext, token);
  const {store, orgId, today} = context;
  const {invoiceId} = link;
  return {
    today,
    invoice: await getDocument(context, {id: invoiceId}),
    // Current, not frozen: the account on an old invoice may have been closed.
    organisation: await store.organisations.find(orgId),
    payments: _.reject(
      await store.payments.list(orgId, {invoiceId}),
      'voidedAt',
    ),
    waitingReports: await listWaitingReports(context, invoiceId),
  };
}

export async function getLinkPdf(publicContext, {token}) {
  const {link, context} = await resolveToken(publicContext, token);
  return getDocumentPdf(context, {id: link.invoiceId});
}

export async function getLinkLogo(publicContext, {token}) {
  const {context} = await resolveToken(publicContext, token);
  const {logoUrl} = await context.store.organisations.find(context.orgId);
  return findMediaByUrl(context, requireRecord(logoUrl));
}

export async function savePaymentReport(
  context,
  {id: linkId, invoiceId},
  fields,
) {
  const {store, orgId, now, today} = context;
  const invoice = await lockDocument(context, invoiceId);
  assertPayable(invoice);
  // Only for its checks: a report changes no balance.
  applyPayment(invoice, fields, today);
  const payments = await store.payments.list(orgId, {invoiceId});
  assertReferenceUnused(payments, fields.reference);

  const waitingReports = await listWaitingReports(context, invoiceId);
  const duplicate = findByReference(waitingReports, fields.reference);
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
      paymentId: null,
      createdAt: now,
    }),
  );
  announceChange(context, 'paymentReports', FINANCE_TEAM);
  await notifyFinanceTeam(context, {
    kind: 'payment_reported',
    recordId: invoiceId,
    params: {number: invoice.number, amount: fields.amount},
  });
}

export async function reportPayment(publicContext, {token, ...fields}) {
  const {link, context} = await resolveToken(publicContext, token);
  await consumeAttempt(context.rateLimiters.paymentReports, link.id);
  await runInTransaction(context, transaction =>
    savePaymentReport(transaction, link, fields),
  );
}
