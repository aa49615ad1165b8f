import {randomInt} from 'node:crypto';
import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {composeCodeMail} from '../../mail/accountMails.js';
import {formatFailure, toSmtpFailure} from '../../mail/smtpErrors.js';
import {createId} from '../records.js';
import {calculateHash} from '../secrets.js';
import {
  consumeAllowance,
  identifyRequester,
  logLimitPassed,
} from './allowances.js';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Returns the user if `email` is an active member's or an owner's, else null. */
export async function findEligibleUser({store, settings}, email) {
  const user = await store.users.findByEmail(email);
  const member = user && (await store.members.findByUser(user.id));
  if (member) {
    return member.active ? user : null;
  }
  return settings.ownerEmails.includes(email)
    ? store.users.findOrInsert({id: createId(), email})
    : null;
}

export async function requestCode(context, {email, deviceToken}) {
  const {store, mailer, logger, now} = context;
  const requester = await identifyRequester(context, {email, deviceToken});
  await consumeAllowance(context, 'codeRequests', requester);
  const user = await findEligibleUser(context, email);
  if (!user) {
    return;
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await store.signInCodes.replace({
    userId: user.id,
    allowance: requester.allowance,
    codeHash: calculateHash(code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  });
  // Not queued, so the code is never stored. Not awaited, so SMTP latency does not reveal the account.
  mailer
    .sendMail({
      to: email,
      ...composeCodeMail({code, lifetimeMinutes: CODE_LIFETIME_MINUTES}),
    })
    .catch(error => {
      // A reply may quote the message.
      const text = formatFailure(toSmtpFailure(error)).replaceAll(
        code,
        '[code]',
      );
      logger.error(
        `Sending the sign-in code failed for userId=${user.id}: ${text}`,
      );
    });
}

/** Uses up the mailed code and returns its user. Call it outside a transaction, so that failed attempts count. */
export async function redeemCode(context, {email, code, deviceToken}) {
  const {store, now} = context;
  const {allowance} = await identifyRequester(context, {email, deviceToken});
  const user = await findEligibleUser(context, email);
  const stored =
    user && (await store.signInCodes.countAttempt(user.id, allowance));
  if (stored?.attemptCount === MAX_ATTEMPT_COUNT + 1) {
    logLimitPassed(context, {
      limitName: 'codeAttempts',
      userId: user.id,
      allowance,
    });
  }
  const isUsable =
    stored &&
    stored.attemptCount <= MAX_ATTEMPT_COUNT &&
    stored.expiresAt > now;
  const removedCount = isUsable
    ? await store.signInCodes.remove(user.id, allowance, calculateHash(code))
    : 0;
  if (removedCount === 0) {
    throw new Refusal('invalid_code');
  }
  return user;
}
