import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {createTokenResolver, getOrganisationLogo} from '../publicLinks.js';
import {getDocumentPdf} from './pdf.js';
import {recordLatePoNumber} from './poNumbers.js';
import {answerQuote} from './quotes.js';
import {getDocument} from './reading.js';

const ANSWERS = {accept: 'accepted', decline: 'declined'};

const resolveToken = createTokenResolver('quoteLinks');

/** `decision` is the history row of the quote's answer, if it has one. */
export async function getQuoteLinkDetails(publicContext, {token}) {
  const {link, context} = await resolveToken(publicContext, token, 'linkViews');
  const {store, orgId, today} = context;
  const quote = await getDocument(context, {id: link.quoteId});
  const history = await store.history.listByRecord(orgId, quote.id);
  return {
    quote: {...quote, status: getQuoteStatus(quote, today)},
    decision: history.find(({action}) => _.includes(ANSWERS, action)),
    organisation: await store.organisations.find(orgId),
  };
}

export async function getQuoteLinkPdf(publicContext, {token}) {
  const {link, context} = await resolveToken(
    publicContext,
    token,
    'linkDownloads',
  );
  return getDocumentPdf(context, {id: link.quoteId});
}

export async function getQuoteLinkLogo(publicContext, {token}) {
  const {context} = await resolveToken(publicContext, token, 'linkViews');
  return getOrganisationLogo(context);
}

export async function saveQuoteDecision(
  context,
  id,
  {decision, name, poNumber, reason},
) {
  const answer = ANSWERS[decision];
  const details = _.pickBy({visitorName: name, poNumber, reason});
  const quote = await answerQuote(context, id, answer, details);
  if (poNumber) {
    await recordLatePoNumber(context, quote, poNumber);
  }
  await notifyFinanceTeam(context, {
    kind: `quote_${answer}`,
    recordId: id,
    params: _.pick(quote, ['number', 'clientName']),
  });
}

export async function decideQuote(publicContext, {token, ...fields}) {
  const {link, context} = await resolveToken(publicContext, token, 'linkPosts');
  await runInTransaction(context, transaction =>
    saveQuoteDecision(transaction, link.quoteId, fields),
  );
}
