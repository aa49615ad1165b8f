import {
  applyCancellation,
  recalculateBalance,
} from '@kaambahi/domain/documents/balance';
import {copyDocumentFields} from '@kaambahi/domain/documents/draft';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {assertPeriodOpen} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {resolveFailedRun} from '../notifications.js';
import {createRevisedDraft} from '../timeBilling/billing.js';
import {releaseBilledTime} from '../timeBilling/reservations.js';
import {freezeDraft} from './freezing.js';
import {lockDocument, presentDocument} from './reading.js';

export async function issueInvoice(context, {id, expectedTotal}) {
  const invoice = recalculateBalance(
    await freezeDraft(context, {id, type: 'invoice', expectedTotal}),
  );
  await context.store.documents.updateDraft(invoice);
  await recordHistory(context, id, 'issued', {
    number: invoice.number,
    total: invoice.total,
  });
  await resolveFailedRun(context, invoice);
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

export async function cancelInvoice(context, {id, reason}) {
  const {store, orgId} = context;
  await store.organisations.lockShared(orgId);
  const current = await lockDocument(context, id, 'invoice');
  const payments = await store.payments.list(orgId, {invoiceId: id});
  const creditNotes = await store.documents.lockCreditNotes(orgId, id);
  const invoice = applyCancellation(current, {
    // Not amountPaid, which an imported invoice can bring without a payment to void.
    hasPayments: payments.some(payment => !payment.voidedAt),
    hasCreditNotes: creditNotes.length > 0,
  });
  // An imported invoice is in no return.
  if (!invoice.isImported) {
    await assertPeriodOpen(context, invoice.date);
  }
  await store.documents.updateState(invoice);
  await releaseBilledTime(context, id);
  await recordHistory(context, id, 'cancelled', {reason});
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

/** Cancels the invoice and returns a draft copy, which replaces it for its quote or rule. */
export async function reviseInvoice(context, {id, reason}) {
  const invoice = await cancelInvoice(context, {id, reason});
  return createRevisedDraft(context, invoice, {
    ...copyDocumentFields(invoice, context.today),
    recurringId: invoice.recurringId,
    sourceQuoteId: invoice.sourceQuoteId,
  });
}
