import {isPositive} from '@kaambahi/domain/money';
import {hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {getOrCreatePaymentLink} from '../paymentLinks/links.js';

/** Returns null when the locked `document` has no balance, or the organisation no payment details. */
export async function getPaymentUrl(context, document) {
  const organisation = await context.store.organisations.find(context.orgId);
  const isPayable =
    isPositive(document.balance) &&
    hasPaymentDetails(organisation, document.buyer);
  return isPayable
    ? (await getOrCreatePaymentLink(context, document)).url
    : null;
}
