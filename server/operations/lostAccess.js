import {hasFinanceRole} from '@kaambahi/domain/roles';
import {announceChange} from './changes.js';

/**
 * Removes the server's copies of what `member` could see until now. Their
 * idempotency keys stay, so a late retry answers 204 and is not applied twice.
 * Call it after storing the demotion or the project's new members.
 */
export async function removeStoredCopies(context, member) {
  const {store} = context;
  await store.idempotencyKeys.clearResponses(member.userId);
  if (!hasFinanceRole(member)) {
    await store.notifications.removeOutsideProjects(member.id);
    announceChange(context, 'notifications', {memberIds: [member.id]});
  }
}

/** `memberIds` have left a project. Finance roles can still see it. */
export async function handleProjectDepartures(context, memberIds) {
  for (const id of memberIds) {
    const member = await context.store.members.find(context.orgId, id);
    if (!hasFinanceRole(member)) {
      await removeStoredCopies(context, member);
    }
  }
}
