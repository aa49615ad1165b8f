import {addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {runInTransaction} from '../context.js';
import {createId} from '../records.js';
import {calculateHash, generateSecret} from '../secrets.js';
import {registerDevice} from './allowances.js';

const ACCESS_TOKEN_MINUTES = 15;
export const MAX_IDLE_DAYS = 90;
const MAX_IDLE_MINUTES = MAX_IDLE_DAYS * 24 * 60;

// A refresh token is `family.secret`. The family stays the same across
// rotations, so a replayed token still identifies the session to revoke.
function generateTokens(family, now) {
  const tokens = {
    accessToken: generateSecret(),
    refreshToken: `${family}.${generateSecret()}`,
  };
  const tokenFields = {
    accessHash: calculateHash(tokens.accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES),
    refreshHash: calculateHash(tokens.refreshToken),
    refreshedAt: now,
  };
  return {tokens, tokenFields};
}

async function findOwnMember(store, userId) {
  const member = await store.members.findByUser(userId);
  if (member && !member.active) {
    throw new Refusal('account_deactivated');
  }
  return member;
}

export async function startSession(context, {userId, deviceName, deviceToken}) {
  const {store, now} = context;
  const member = await findOwnMember(store, userId);
  await registerDevice(context, {userId, deviceToken});
  const family = generateSecret();
  const {tokens, tokenFields} = generateTokens(family, now);
  await store.sessions.insert({
    id: createId(),
    userId,
    deviceName,
    familyHash: calculateHash(family),
    previousRefreshHash: null,
    createdAt: now,
    ...tokenFields,
  });
  return {...tokens, member};
}

/** Returns `{session, member}` for a valid access token. */
export async function authenticateToken({store, clock}, accessToken) {
  const session = await store.sessions.findByAccessHash(
    calculateHash(accessToken),
  );
  const isValid =
    session &&
    new Date(session.accessExpiresAt) > clock.getTime() &&
    session.member?.active !== false;
  if (!isValid) {
    throw new Refusal('unauthenticated');
  }
  return {session, member: session.member};
}

export async function revokeSession(
  {store, afterCommit, liveUpdates},
  sessionId,
) {
  await store.sessions.remove(sessionId);
  afterCommit(() => liveUpdates.disconnectSession(sessionId));
}

export async function revokeUserSessions(
  {store, afterCommit, liveUpdates},
  userId,
) {
  await store.sessions.removeByUser(userId);
  afterCommit(() => liveUpdates.disconnectUser(userId));
}

async function rotateTokens(context, {refreshToken, deviceToken}) {
  const {store, now} = context;
  const [family] = refreshToken.split('.');
  const session = await store.sessions.lockByFamilyHash(calculateHash(family));
  if (!session) {
    return null;
  }

  // The previous token stays valid until its successor is used, in case that response was lost.
  const presentedHash = calculateHash(refreshToken);
  const isReplayed = ![
    session.refreshHash,
    session.previousRefreshHash,
  ].includes(presentedHash);
  const isIdle = session.refreshedAt < addMinutes(now, -MAX_IDLE_MINUTES);
  if (isReplayed || isIdle) {
    await revokeSession(context, session.id);
    return null;
  }

  const {tokens, tokenFields} = generateTokens(family, now);
  await store.sessions.saveTokens({
    ...session,
    ...tokenFields,
    previousRefreshHash: presentedHash,
  });
  await registerDevice(context, {userId: session.userId, deviceToken});
  return {...tokens, member: await findOwnMember(store, session.userId)};
}

export async function refreshSession(context, fields) {
  const refreshed = await runInTransaction(context, transaction =>
    rotateTokens(transaction, fields),
  );
  // Thrown after the commit, so that a revocation is kept.
  if (!refreshed) {
    throw new Refusal('unauthenticated');
  }
  return refreshed;
}

export const getSession = ({member}) => ({member});

export const signOut = context => revokeSession(context, context.session.id);

export const removeIdleSessions = ({store, now}) =>
  store.sessions.removeIdleSince(addMinutes(now, -MAX_IDLE_MINUTES));
