import {
  ERASED_MEMBER_FIELDS,
  redactMember,
} from '@kaambahi/domain/members/erasure';
import _ from 'lodash';
import {announceChange, EVERYONE, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {saveErasedCosts} from '../costs.js';
import {recordHistory} from '../history.js';
import {eraseBilledNames, eraseLineNames} from '../timeBilling/erasure.js';
import {announceDeletionChange} from './requests.js';

/** Colleagues' keys are kept, so that a late retry is still not applied twice. */
async function redactStoredResponses({store, orgId}, memberId, billedNames) {
  const rows = await store.deletionRequests.listStoredResponses(
    orgId,
    memberId,
  );
  for (const {userId, key, response} of rows) {
    const redactedResponse = redactMember(
      response.timesheetNames
        ? {...response, lines: eraseLineNames(response.lines, billedNames)}
        : response,
      memberId,
    );
    if (!_.isEqual(redactedResponse, response)) {
      await store.idempotencyKeys.saveResponse(userId, key, redactedResponse);
    }
  }
}

async function eraseMember(context, {id, memberId}) {
  const {store, orgId} = context;
  await store.organisations.lock(orgId);
  // A withdrawal or another server may have taken the lock first.
  if ((await store.deletionRequests.find(orgId, id))?.status !== 'pending') {
    return;
  }

  const member = await store.members.find(orgId, memberId);
  await saveErasedCosts(context, member);
  await store.members.update({...member, ...ERASED_MEMBER_FIELDS});
  await store.deletionRequests.eraseUser(member.userId);
  await store.deletionRequests.eraseMails(orgId, member.email);
  const billedNames = await eraseBilledNames(context, memberId);
  await store.deletionRequests.eraseTimeEntryNotes(orgId, memberId);
  await store.notifications.removeByMember(orgId, memberId);
  await store.notificationSettings.remove(orgId, memberId);
  await redactStoredResponses(context, memberId, billedNames);
  await store.deletionRequests.saveStatus(orgId, id, 'done');
  await recordHistory(context, memberId, 'member_erased');

  announceChange(context, 'members', EVERYONE);
  announceChange(context, 'timeEntries', FINANCE_TEAM);
  announceChange(context, 'notifications', FINANCE_TEAM);
  announceDeletionChange(context);
}

export async function eraseDueMembers(context) {
  const {store, orgId, now} = context;
  const pendingRequests = await store.deletionRequests.list(orgId, {
    status: 'pending',
  });
  const dueRequests = pendingRequests.filter(
    ({eraseAfter}) => eraseAfter <= now,
  );
  for (const deletionRequest of dueRequests) {
    await runInTransaction(context, transaction =>
      eraseMember(transaction, deletionRequest),
    );
  }
}
