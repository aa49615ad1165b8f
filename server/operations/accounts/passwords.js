import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {generateSecret} from '../secrets.js';
import {
  consumeAllowance,
  identifyRequester,
  refundPasswordAttempt,
  resetPasswordAttempts,
} from './allowances.js';
import {redeemCode} from './codes.js';
import {revokeUserSessions, startSession} from './sessions.js';

// Verified in place of a missing hash, so that response time does not reveal the account.
const getDummyHash = _.once(({passwordHasher}) =>
  passwordHasher.hash(generateSecret()),
);

export async function signIn(
  context,
  {email, password, deviceName, deviceToken},
) {
  const requester = await identifyRequester(context, {email, deviceToken});
  await consumeAllowance(context, 'passwordAttempts', requester);
  const user = await context.store.users.findByEmail(email);
  const passwordHash = user?.passwordHash ?? (await getDummyHash(context));
  if (!(await context.passwordHasher.verify(passwordHash, password))) {
    throw new Refusal('invalid_credentials');
  }
  await refundPasswordAttempt(context, requester);
  return startSession(context, {userId: user.id, deviceName, deviceToken});
}

export async function setPassword(
  context,
  {email, code, password, deviceName, deviceToken},
) {
  const user = await redeemCode(context, {email, code, deviceToken});
  const passwordHash = await context.passwordHasher.hash(password);
  const requester = await identifyRequester(context, {email, deviceToken});
  await resetPasswordAttempts(context, requester);
  return runInTransaction(context, async transaction => {
    await transaction.store.users.savePasswordHash(user.id, passwordHash);
    await revokeUserSessions(transaction, user.id);
    return startSession(transaction, {
      userId: user.id,
      deviceName,
      deviceToken,
    });
  });
}
