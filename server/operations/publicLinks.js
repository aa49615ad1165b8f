import {consumeAttempt} from './accounts/rateLimits.js';
import {findMediaByUrl} from './media.js';
import {requireRecord} from './records.js';

const TOKEN_PATTERN = /^[\w-]{1,100}$/;

/**
 * Returns `resolveToken(publicContext, token, limiterName)` for the links in `store[storeName]`.
 * A visitor has no session: the token selects both the organisation and the record. The request
 * counts towards the link's limit in the rate limiter `limiterName`.
 */
export const createTokenResolver =
  storeName => async (publicContext, token, limiterName) => {
    const link = requireRecord(
      TOKEN_PATTERN.test(token) &&
        (await publicContext.store[storeName].findByToken(token)),
    );
    await consumeAttempt(publicContext.rateLimiters[limiterName], link.id);
    return {link, context: {...publicContext, orgId: link.orgId}};
  };

export async function getOrganisationLogo(context) {
  const {logoUrl} = await context.store.organisations.find(context.orgId);
  return findMediaByUrl(context, requireRecord(logoUrl));
}
