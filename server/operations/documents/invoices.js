import {
  applyCancellation,
  recalculateBalance,
} from '@kaambahi/domain/documents/balance';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {duplicateDocument} from './drafts.js';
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
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

export async function cancelInvoice(context, {id, reason}) {
  const invoice = applyCancellation(await lockDocument(context, id, 'invoice'));
  await context.store.documents.updateState(invoice);
  await recordHistory(context, id, 'cancelled', {reason});
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

/** Cancels the invoice and returns a draft copy of it. */
export async function reviseInvoice(context, {id, reason}) {
  await cancelInvoice(context, {id, reason});
  return duplicateDocument(context, {id});
}
