import Big from 'big.js';
import _ from 'lodash';
import {isStaged} from '../contracts/stageShares.js';
import {isZero} from '../money.js';
import {parseRichText} from '../print/text/html.js';
import {Refusal} from '../refusals/index.js';
import {isPricedHourly} from '../timeBilling/timeLines.js';
import {pickCopiedFields} from './draft.js';

const MAX_SUGGESTED_NAME_LENGTH = 80;

/** A sent quote is expired from the day after `validUntil`, even before that is stored. */
export const getQuoteStatus = ({status, validUntil}, today) =>
  status === 'sent' && validUntil && validUntil < today ? 'expired' : status;

/** `answer` is `accepted` or `declined`. */
export function applyAnswer(quote, answer, today) {
  const {number} = quote;
  const status = getQuoteStatus(quote, today);
  if (status === 'draft') {
    throw new Refusal('quote_not_sent');
  }
  if (status === 'expired') {
    throw new Refusal('quote_expired', {number});
  }
  if (status !== 'sent') {
    throw new Refusal('quote_already_answered', {number, status});
  }
  return {...quote, status: answer};
}

export function assertAccepted(quote) {
  if (quote.status !== 'accepted') {
    throw new Refusal('quote_not_accepted');
  }
}

/** A quote's terms are those of an offer, so the invoice takes the organisation's. */
export const buildInvoiceFields = (quote, {defaultTerms}, today) => ({
  ...pickCopiedFields(quote),
  type: 'invoice',
  date: today,
  terms: defaultTerms,
  projectId: quote.projectId,
  poNumber: quote.poNumber,
  sourceQuoteId: quote.id,
  sourceQuoteNumber: quote.number,
});

/** Uses the title, the intro's opening heading, or else the first line's description. */
export function suggestProjectName({title, introHtml, lines}) {
  if (title) {
    return title;
  }
  const [paragraph] = parseRichText(introHtml ?? '');
  const text = paragraph?.isHeading
    ? _.map(paragraph.spans, 'text').join('')
    : lines[0].description;
  return _.truncate(text.split('\n')[0].trim(), {
    length: MAX_SUGGESTED_NAME_LENGTH,
    omission: '…',
  });
}

/** Adds up the lines that are priced by the hour. Returns null if there are none. */
export function sumQuotedHours({lines}) {
  const hours = lines
    .filter(isPricedHourly)
    .reduce((sum, {qty}) => sum.plus(qty), Big(0))
    .round(2);
  return hours.gt(0) ? hours.toFixed() : null;
}

/** Returns the one price of the quote's hours. It is null if they differ, or if a discount changes them. */
export function findQuotedRate({lines, discount}) {
  const prices = _.uniq(_.map(lines.filter(isPricedHourly), 'unitPrice'));
  return prices.length === 1 && isZero(discount) ? prices[0] : null;
}

/** Stages, or an invoice of the whole quote, cover its hours, however they were priced. */
export const suggestBillingType = (quote, {hasInvoice}) =>
  !hasInvoice && !isStaged(quote) && quote.lines.some(isPricedHourly)
    ? 'hourly'
    : 'fixed';
