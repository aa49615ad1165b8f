import {MINUTE_MS} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {v4 as uuidv4} from 'uuid';
import {isConnectionError} from './ApiError';

// After this long, an equal request is taken as a new action and not as a retry.
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

const LOST_RESPONSE_CODES = ['unreachable', 'ledger_unconfirmed'];

/**
 * Wraps `sendRequest` so that every write carries an Idempotency-Key, and the
 * retry of a write whose outcome is unknown reuses it.
 */
export function addIdempotencyKeys(sendRequest) {
  const unconfirmedWrites = new Map();

  return async function sendWrite(config) {
    // A queued operation brings its own key.
    if (config.headers?.['Idempotency-Key']) {
      return sendRequest(config);
    }
    const previous = unconfirmedWrites.get(config.url);
    const isRetry =
      _.isEqual(previous?.config, config) &&
      Date.now() - previous.sentAt < RETRY_WINDOW_MS;
    const key = isRetry ? previous.key : uuidv4();
    unconfirmedWrites.delete(config.url);
    try {
      return await sendRequest({
        ...config,
        headers: {'Idempotency-Key': key, ...config.headers},
      });
    } catch (error) {
      // A retry that fails for any reason says nothing about the first attempt.
      if (isRetry || isConnectionError(error)) {
        unconfirmedWrites.set(config.url, {config, key, sentAt: Date.now()});
      }
      throw error;
    }
  };
}

/** Repeats `sendWrite` once if its response is lost. It must send an equal request, to reuse the key. */
export async function retryLostResponse(sendWrite) {
  try {
    return await sendWrite();
  } catch (error) {
    if (!LOST_RESPONSE_CODES.includes(error.code)) {
      throw error;
    }
    return sendWrite();
  }
}
