import {Refusal} from '@kaambahi/domain/refusals/index';
import {authenticateToken} from '../operations/accounts/sessions.js';

/** Values of a route's `roles`, besides a list of member roles. */
export const PUBLIC = 'public';
export const SIGNED_IN = 'signed_in';

/** Throws 403 unless a signed-in caller with `member`, null before setup, may use the route. */
export function assertRole({roles}, member) {
  if (roles !== SIGNED_IN && !roles.includes(member?.role)) {
    throw new Refusal(member ? 'forbidden' : 'organisation_required');
  }
}

/** Returns the caller as `{session, member}`, or throws 401 or 403. */
export async function authoriseRequest(parts, route, request) {
  if (route.roles === PUBLIC) {
    return {};
  }
  const accessToken = request
    .get('Authorization')
    ?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) {
    throw new Refusal('unauthenticated');
  }

  const caller = await authenticateToken(parts, accessToken);
  assertRole(route, caller.member);
  return caller;
}
