import {addMinutes} from '@kaambahi/domain/calendar';
import {deletionRequestListing} from '@kaambahi/domain/listings/deletionRequests';
import {WITHDRAWAL_DAYS} from '@kaambahi/domain/members/erasure';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {ADMIN_ROLES, isAdmin} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {announceChange} from '../changes.js';
import {recordHistory} from '../history.js';
import {queueMail} from '../mail/queue.js';
import {updateMember} from '../members.js';
import {fetchPage} from '../paging.js';
import {buildRecord, requireRecord} from '../records.js';

const WITHDRAWAL_MINUTES = WITHDRAWAL_DAYS * 24 * 60;

export const announceDeletionChange = context =>
  announceChange(context, 'deletionRequests', {roles: ADMIN_ROLES});

export const listDeletionRequests = ({store, orgId}, query) =>
  fetchPage(deletionRequestListing, query, filter =>
    store.deletionRequests.list(orgId, filter),
  );

export const getDeletionRequest = async ({store, orgId}, {id}) =>
  requireRecord(await store.deletionRequests.find(orgId, id));

export async function getOwnDeletionRequest(context, {id}) {
  const request = await getDeletionRequest(context, {id});
  return requireRecord(request.requesterId === context.member.id && request);
}

/** Mails `member`, and the admins who are neither `member` nor the actor. */
async function queueDeletionMails(
  context,
  member,
  {memberKind, adminKind, params},
) {
  const {store, orgId, member: actor} = context;
  await queueMail(context, {kind: memberKind, recipient: member.email, params});
  const admins = await store.members.list(orgId, {role: 'admin', active: true});
  for (const {email} of _.differenceBy(admins, [actor, member], 'id')) {
    await queueMail(context, {kind: adminKind, recipient: email, params});
  }
}

export async function requestDeletion(
  context,
  {id, memberId = context.member.id},
) {
  const {store, orgId, member: requester, now} = context;
  if (memberId !== requester.id && !isAdmin(requester)) {
    throw new Refusal('forbidden');
  }
  // Every change to a member or a request holds this lock.
  await store.organisations.lock(orgId);
  const member = requireRecord(await store.members.find(orgId, memberId));
  await updateMember(context, {id: memberId, active: false});

  const deletionRequest = buildRecord(context, {
    id,
    memberId,
    userId: member.userId,
    requesterId: requester.id,
    wasActive: member.active,
    status: 'pending',
    requestedAt: now,
    eraseAfter: addMinutes(now, WITHDRAWAL_MINUTES),
  });
  await store.deletionRequests.insert(deletionRequest);
  await recordHistory(context, memberId, 'deletion_requested');
  await queueDeletionMails(context, member, {
    memberKind: 'deletion_receipt',
    adminKind: 'deletion_alert',
    params: {deletionRequestId: deletionRequest.id},
  });
  announceDeletionChange(context);
  return deletionRequest;
}

export async function withdrawDeletionRequest(context, {id}) {
  const {store, orgId} = context;
  await store.organisations.lock(orgId);
  const {memberId, status, wasActive} = await getDeletionRequest(context, {id});
  if (status === 'done') {
    throw new Refusal('member_erased');
  }
  await store.deletionRequests.remove(orgId, id);
  await recordHistory(context, memberId, 'deletion_withdrawn');
  const member = await updateMember(context, {id: memberId, active: wasActive});
  await queueDeletionMails(context, member, {
    memberKind: 'withdrawal_receipt',
    adminKind: 'withdrawal_alert',
    params: {memberId},
  });
  announceDeletionChange(context);
}
