import {createHash} from 'node:crypto';
import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {countAttempt, refundAttempt, resetAttempts} from './rateLimits.js';

/*
 * OWASP's device cookies. A device that has signed in as a user has its own
 * allowance of attempts on that account, and all other devices share one, so a
 * stranger's attempts cannot lock a known device out. A requester is
 * `{email, allowance, deviceId?}`.
 */

const SHARED_ALLOWANCE = 'shared';
export const SIGNED_IN_ALLOWANCE = 'signed_in';
// Bounds the sum of an account's allowances.
const MAX_DEVICE_COUNT = 5;
export const KNOWN_DEVICE_DAYS = 365;

/** Returns 64 bits of the token's hash, as `0A1B-2C3D-4E5F-6071`, for reading out to an operator. */
const getDeviceId = deviceToken =>
  createHash('sha256')
    .update(deviceToken)
    .digest('hex')
    .toUpperCase()
    .match(/.{4}/g)
    .slice(0, 4)
    .join('-');

export async function saveKnownDevice({store, now}, {userId, deviceId}) {
  await store.knownDevices.save({userId, deviceId, usedAt: now});
  await store.knownDevices.removeOldest(userId, MAX_DEVICE_COUNT);
}

/** Call it only once the request has proved to be from `userId`. */
export async function registerDevice(context, {userId, deviceToken}) {
  if (deviceToken) {
    await saveKnownDevice(context, {
      userId,
      deviceId: getDeviceId(deviceToken),
    });
  }
}

export const removeIdleDevices = ({store, now}) =>
  store.knownDevices.removeIdleSince(
    addMinutes(now, -KNOWN_DEVICE_DAYS * 24 * 60),
  );

export async function identifyRequester({store}, {email, deviceToken}) {
  const deviceId = deviceToken && getDeviceId(deviceToken);
  const knownDevice =
    deviceId && (await store.knownDevices.findByEmail(email, deviceId));
  return {
    email,
    deviceId,
    allowance: knownDevice ? deviceId : SHARED_ALLOWANCE,
  };
}

const getSubject = ({email, allowance}) => `${allowance} ${email}`;

export const logLimitPassed = ({logger}, {limitName, userId, allowance}) =>
  logger.warn(
    `Sign-in limit passed: limit=${limitName} userId=${userId} allowance=${allowance}`,
  );

/** `limitName` is a key of `context.rateLimiters`. */
export async function consumeAllowance(context, limitName, requester) {
  const {store, rateLimiters} = context;
  const {email, deviceId, allowance} = requester;
  const limiter = rateLimiters[limitName];
  const subject = getSubject(requester);
  const {isAllowed, minutes} = await countAttempt(limiter, subject);
  if (isAllowed) {
    return;
  }
  // A refused attempt tests nothing, and may be one of a burst with the right password.
  await refundAttempt(limiter, subject);
  const logLine = await countAttempt(
    rateLimiters.limitLogLines,
    `${limitName} ${subject}`,
  );
  if (logLine.isAllowed) {
    const userId = (await store.users.findByEmail(email))?.id ?? 'none';
    logLimitPassed(context, {limitName, userId, allowance});
  }
  throw deviceId && allowance === SHARED_ALLOWANCE
    ? new Refusal('new_device_locked_out', {minutes, deviceId})
    : new Refusal('too_many_attempts', {minutes});
}

/** A right password costs nothing, but clears no wrong ones, which may be a stranger's. */
export const refundPasswordAttempt = ({rateLimiters}, requester) =>
  refundAttempt(rateLimiters.passwordAttempts, getSubject(requester));

export const resetPasswordAttempts = ({rateLimiters}, requester) =>
  resetAttempts(rateLimiters.passwordAttempts, getSubject(requester));
