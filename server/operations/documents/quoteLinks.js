import {isDraft} from '@kaambahi/domain/documents/status';
import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {buildRecord} from '../records.js';
import {generateSecret} from '../secrets.js';
import {lockDocument} from './reading.js';

async function insertLink(context, quoteId) {
  const link = buildRecord(context, {
    quoteId,
    token: generateSecret(),
    createdAt: context.now,
  });
  await context.store.quoteLinks.insert(link);
  return link;
}

/** The locked `quote` has at most one link. */
async function getOrCreateUrl(context, quote) {
  const {store, orgId, settings} = context;
  const link =
    (await store.quoteLinks.findByQuote(orgId, quote.id)) ??
    (await insertLink(context, quote.id));
  return `${settings.publicUrl}/pay/proposal/${link.token}`;
}

export async function getOrCreateQuoteLink(context, {id}) {
  const quote = await lockDocument(context, id, 'quote');
  if (isDraft(quote)) {
    throw new Refusal('quote_not_sent');
  }
  return {url: await getOrCreateUrl(context, quote)};
}

/** Returns null unless the locked `document` is a quote that awaits its answer. */
export const getMailedQuoteUrl = async (context, document) =>
  getQuoteStatus(document, context.today) === 'sent'
    ? getOrCreateUrl(context, document)
    : null;
