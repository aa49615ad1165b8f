import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {calculateHash} from '../operations/secrets.js';

export const MAX_KEY_LENGTH = 200;
// Longer than a session can stay idle, so a device's retry always finds its key.
const KEY_LIFETIME_MINUTES = 120 * 24 * 60;

/** These routes store no response, because theirs can hold tokens. */
export const isAuthRoute = ({path}) => path.startsWith('/auth/');

const hashRequest = ({method, path}, {file, ...fields}) =>
  calculateHash(
    JSON.stringify([method, path, fields, file && calculateHash(file.bytes)]),
  );

/**
 * Runs the route's operation at most once for each Idempotency-Key. The key is
 * stored in the operation's transaction, so a refusal leaves it unused.
 */
export async function runOnce(context, {route, request, input}) {
  const key = request.get('Idempotency-Key');
  if (!key || isAuthRoute(route)) {
    return route.run(context, input);
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('invalid_idempotency_key', {maxLength: MAX_KEY_LENGTH});
  }

  const {idempotencyKeys} = context.store;
  const {userId} = context.session;
  const requestHash = hashRequest(request, input);
  if (
    await idempotencyKeys.claim({
      userId,
      key,
      requestHash,
      createdAt: context.now,
    })
  ) {
    const result = await route.run(context, input);
    await idempotencyKeys.saveResponse(userId, key, result);
    return result;
  }

  const stored = await idempotencyKeys.find(userId, key);
  if (stored.requestHash !== requestHash) {
    throw new Refusal('idempotency_key_reused');
  }
  return stored.response;
}

export const removeExpiredKeys = ({store, now}) =>
  store.idempotencyKeys.removeCreatedBefore(
    addMinutes(now, -KEY_LIFETIME_MINUTES),
  );
