import {MINUTE_MS} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {calculateHash} from '../secrets.js';

const WINDOW_SECONDS = 15 * 60;

/** `createLimiter(options)` returns a rate-limiter-flexible limiter. */
export const createRateLimiters = createLimiter => ({
  passwordAttempts: createLimiter({
    keyPrefix: 'password',
    points: 10,
    duration: WINDOW_SECONDS,
  }),
  codeRequests: createLimiter({
    keyPrefix: 'code',
    points: 5,
    duration: WINDOW_SECONDS,
  }),
  limitLogLines: createLimiter({
    keyPrefix: 'log',
    points: 1,
    duration: WINDOW_SECONDS,
  }),
  linkViews: createLimiter({
    keyPrefix: 'link_view',
    points: 120,
    duration: WINDOW_SECONDS,
  }),
  linkDownloads: createLimiter({
    keyPrefix: 'link_download',
    points: 20,
    duration: WINDOW_SECONDS,
  }),
  // A client's whole accounts team shares one link.
  accountViews: createLimiter({
    keyPrefix: 'account_view',
    points: 600,
    duration: WINDOW_SECONDS,
  }),
  accountDownloads: createLimiter({
    keyPrefix: 'account_download',
    points: 60,
    duration: WINDOW_SECONDS,
  }),
  linkPosts: createLimiter({
    keyPrefix: 'report',
    points: 10,
    duration: WINDOW_SECONDS,
  }),
});

/**
 * Returns `{isAllowed, minutes?}`, with the time until a refused attempt may be repeated.
 * Subjects are hashed so that the limiter stores no address or token.
 */
export async function countAttempt(limiter, subject) {
  try {
    await limiter.consume(calculateHash(subject));
    return {isAllowed: true};
  } catch (rejection) {
    // The limiter rejects with an Error when its store fails, and with its state at the limit.
    if (rejection instanceof Error) {
      throw new Refusal('service_unavailable', {}, {cause: rejection});
    }
    return {
      isAllowed: false,
      minutes: Math.ceil(rejection.msBeforeNext / MINUTE_MS),
    };
  }
}

export async function consumeAttempt(limiter, subject) {
  const {isAllowed, minutes} = await countAttempt(limiter, subject);
  if (!isAllowed) {
    throw new Refusal('too_many_attempts', {minutes});
  }
}

export const refundAttempt = (limiter, subject) =>
  limiter.reward(calculateHash(subject));

export const resetAttempts = (limiter, subject) =>
  limiter.delete(calculateHash(subject));
