import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {runInTransaction} from '../operations/context.js';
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

const runWithKey = (context, keyRecord, runOperation) =>
  runInTransaction(context, async transaction => {
    const {idempotencyKeys} = transaction.store;
    await idempotencyKeys.insert(keyRecord);
    const result = await runOperation(transaction);
    await idempotencyKeys.saveResponse(keyRecord.userId, keyRecord.key, result);
    return result;
  });

async function getStoredResponse({store}, {userId, key, requestHash}) {
  const stored = await store.idempotencyKeys.find(userId, key);
  if (stored.requestHash !== requestHash) {
    throw new Refusal('idempotency_key_reused');
  }
  return stored.response;
}

/**
 * Runs the route's operation in a transaction, at most once for each Idempotency-Key.
 * The key is stored in that transaction, so a refusal leaves it unused.
 */
export async function runOnce(context, {route, request, input}) {
  const runOperation = transaction => route.run(transaction, input);
  const key = request.get('Idempotency-Key');
  if (!key || isAuthRoute(route)) {
    return runInTransaction(context, runOperation);
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('invalid_idempotency_key', {maxLength: MAX_KEY_LENGTH});
  }

  const keyRecord = {
    userId: context.session.userId,
    key,
    requestHash: hashRequest(request, input),
    createdAt: context.now,
  };
  try {
    return await runWithKey(context, keyRecord, runOperation);
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') {
      throw error;
    }
    return getStoredResponse(context, keyRecord);
  }
}

export const removeExpiredKeys = ({store, now}) =>
  store.idempotencyKeys.removeCreatedBefore(
    addMinutes(now, -KEY_LIFETIME_MINUTES),
  );
