import {getIndiaDate} from '@kaambahi/domain/calendar';
import {addFields} from '@kaambahi/domain/objects';

/**
 * Builds the first argument of every operation: the server's parts, the time,
 * and the actor. A job's actor has an `orgId` but no `member`.
 */
export function createContext(
  parts,
  {session = null, member = null, orgId = member?.orgId} = {},
) {
  const now = parts.clock.getTime().toISOString();
  return addFields(parts, {
    session,
    member,
    orgId,
    now,
    today: getIndiaDate(now),
  });
}

/**
 * Runs `work` with a transactional `store` and an `afterCommit(callback)`. `work` may run
 * again after a lock timeout, so any other effect belongs in `afterCommit`.
 */
export async function runInTransaction(context, work) {
  let callbacks;
  const afterCommit = callback => callbacks.push(callback);
  const result = await context.store.runTransaction(store => {
    callbacks = [];
    return work(addFields(context, {store, afterCommit}));
  });
  callbacks.forEach(callback => callback());
  return result;
}
