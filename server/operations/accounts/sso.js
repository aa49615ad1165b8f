import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {runInTransaction} from '../context.js';
import {requireRecord} from '../records.js';
import {calculateHash} from '../secrets.js';
import {findEligibleUser, redeemCode, requestCode} from './codes.js';
import {startSession} from './sessions.js';

// Longer than any clock tolerance in verification.
const USED_TOKEN_GRACE_MINUTES = 60;

// The signature is left out, because one token has several valid spellings of it.
const hashIdToken = idToken =>
  calculateHash(idToken.split('.').slice(0, 2).join('.'));

export const getAuthConfig = ({identityProvider}) => ({
  issuer: identityProvider?.issuer ?? null,
  clientId: identityProvider?.clientId ?? null,
});

async function findUserToLink(
  context,
  {email, isEmailVerified},
  {code, deviceToken},
) {
  if (!email) {
    throw new Refusal('sso_unknown_user');
  }
  if (isEmailVerified) {
    return requireRecord(
      await findEligibleUser(context, email),
      'sso_unknown_user',
    );
  }
  if (code) {
    return redeemCode(context, {email, code, deviceToken});
  }
  await requestCode(context, {email, deviceToken});
  throw new Refusal('sso_code_required', {email});
}

export async function signInWithSso(
  context,
  {idToken, code, deviceName, deviceToken},
) {
  const {identityProvider, store, now} = context;
  if (!identityProvider) {
    throw new Refusal('sso_not_configured');
  }
  const identity = await identityProvider.verifyIdToken(idToken, now);
  const link = await store.sso.findLink(identity);
  const userId =
    link?.userId ??
    (await findUserToLink(context, identity, {code, deviceToken})).id;

  return runInTransaction(context, async transaction => {
    const {sso} = transaction.store;
    if (
      !(await sso.claimToken({
        tokenHash: hashIdToken(idToken),
        expiresAt: identity.expiresAt,
      }))
    ) {
      throw new Refusal('invalid_id_token');
    }
    await sso.saveLink({...identity, userId});
    return startSession(transaction, {userId, deviceName, deviceToken});
  });
}

export const removeExpiredIdTokens = ({store, now}) =>
  store.sso.removeTokensExpiredBefore(
    addMinutes(now, -USED_TOKEN_GRACE_MINUTES),
  );
