import {applyAnswer, getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {freezeDraft, numberDraft} from './freezing.js';
import {lockDocument, presentDocument} from './reading.js';

/** Numbers and freezes a draft. One whose `validUntil` has passed is expired at once. */
export async function sendQuote(context, {id, ...expectations}) {
  const frozen = await freezeDraft(context, {
    id,
    type: 'quote',
    ...expectations,
  });
  const numbered = await numberDraft(context, frozen);
  const status = getQuoteStatus({...numbered, status: 'sent'}, context.today);
  const quote = {...numbered, status};
  await context.store.documents.updateDraft(quote);
  await recordHistory(context, id, 'sent', {
    number: quote.number,
    total: quote.total,
  });
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(quote, context.today);
}

/** `details` go into the history. */
export async function answerQuote(context, id, answer, details) {
  const current = await lockDocument(context, id, 'quote');
  const quote = applyAnswer(current, answer, context.today);
  await context.store.documents.updateState(quote);
  await recordHistory(context, id, answer, details);
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(quote, context.today);
}

export const acceptQuote = (context, {id}) =>
  answerQuote(context, id, 'accepted');

export const declineQuote = (context, {id}) =>
  answerQuote(context, id, 'declined');
