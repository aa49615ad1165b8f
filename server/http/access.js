import {Refusal} from '@kaambahi/domain/refusals/index';
import {authenticateToken} from '../operations/accounts/sessions.js';

/** Values of a route's `roles`, besides a list of member roles. */
export const PUBLIC = 'public';
export const SIGNED_IN = 'signed_in';

/** Returns the caller as `{session, member}`, or throws 401 or 403. */
export async function authoriseRequest(parts, {roles}, request) {
  if (roles === PUBLIC) {
    return {};
  }
  const accessToken = request
    .get('Authorization')
    ?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) {
    throw new Refusal('unauthenticated');
  }

  const caller = await authenticateToken(parts, accessToken);
  if (roles === SIGNED_IN || roles.includes(caller.member?.role)) {
    return caller;
  }
  throw new Refusal(caller.member ? 'forbidden' : 'organisation_required');
}
