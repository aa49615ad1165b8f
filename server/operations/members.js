import {assertVersion} from '@kaambahi/domain/edits/versions';
import {memberListing} from '@kaambahi/domain/listings/members';
import {applyCostChange} from '@kaambahi/domain/members/costs';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {isAdmin, isDemotion} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {revokeUserSessions} from './accounts/sessions.js';
import {announceChange, EVERYONE} from './changes.js';
import {recordHistory} from './history.js';
import {removeStoredCopies} from './lostAccess.js';
import {queueMail} from './mail/queue.js';
import {fetchPage} from './paging.js';
import {buildRecord, createId, requireRecord} from './records.js';
import {stopTimerOnDeactivation} from './time/timer.js';

async function presentMembers({store, orgId}, members) {
  const invitedIds = new Set(
    _.map(await store.members.listInvited(orgId), 'id'),
  );
  return members.map(member => ({
    ...member,
    isInvited: member.active && invitedIds.has(member.id),
  }));
}

export const listMembers = (context, query) =>
  fetchPage(memberListing, query, async filter =>
    presentMembers(
      context,
      await context.store.members.list(context.orgId, filter),
    ),
  );

export async function getMember(context, {id}) {
  const {store, orgId} = context;
  const member = requireRecord(await store.members.find(orgId, id));
  return _.first(await presentMembers(context, [member]));
}

const queueInvitation = (context, {id, email}) =>
  queueMail(context, {
    kind: 'invitation',
    recipient: email,
    params: {memberId: id},
  });

export async function inviteMember(context, fields) {
  const {store} = context;
  const user = await store.users.findOrInsert({
    id: createId(),
    email: fields.email,
  });
  const holder = await store.members.findByUser(user.id);
  if (holder) {
    const canReactivate = holder.orgId === context.orgId && !holder.active;
    throw new Refusal(
      'member_email_taken',
      canReactivate ? {deactivatedMemberId: holder.id} : {},
    );
  }

  const member = buildRecord(context, {
    ..._.omit(fields, 'hourlyCostFrom'),
    userId: user.id,
    earlierCosts: [],
  });
  await store.members.insert(member);
  await recordHistory(context, member.id, 'member_invited', {
    role: member.role,
  });
  await queueInvitation(context, member);
  announceChange(context, 'members', EVERYONE);
  return getMember(context, member);
}

export async function resendInvitation(context, {id}) {
  const member = await getMember(context, {id});
  if (!member.isInvited) {
    throw new Refusal('invitation_not_pending');
  }
  await queueInvitation(context, member);
  return member;
}

async function assertNoDeletionRequest({store, orgId}, memberId) {
  const [deletionRequest] = await store.deletionRequests.list(orgId, {
    memberId,
  });
  if (deletionRequest) {
    throw new Refusal(
      deletionRequest.status === 'done' ? 'member_erased' : 'deletion_pending',
    );
  }
}

const isActiveAdmin = member => member.active && isAdmin(member);

/** An invitee does not count, because their address may be mistyped. */
async function assertAdminRemains({store, orgId}) {
  const admins = await store.members.list(orgId, {role: 'admin', active: true});
  const invitees = await store.members.listInvited(orgId);
  if (_.differenceBy(admins, invitees, 'id').length === 0) {
    throw new Refusal('last_admin');
  }
}

function applyMemberChanges(current, {hourlyCostFrom, ...changes}, today) {
  const member = {...current, ...changes};
  const {hourlyCost} = member;
  if (hourlyCost === current.hourlyCost && !hourlyCostFrom) {
    return member;
  }
  const from = hourlyCostFrom ?? today;
  return {...member, ...applyCostChange(current, {hourlyCost, from})};
}

export async function updateMember(context, {id, expectedVersion, ...changes}) {
  const {store, orgId, today, afterCommit, liveUpdates} = context;
  // Locked so that two admins cannot demote each other at once.
  await store.organisations.lock(orgId);
  const current = requireRecord(await store.members.find(orgId, id));
  await assertNoDeletionRequest(context, id);
  assertVersion(current, expectedVersion);
  const member = applyMemberChanges(current, changes, today);
  await store.members.update(member);

  if (isActiveAdmin(current) && !isActiveAdmin(member)) {
    await assertAdminRemains(context);
  }
  if (member.role !== current.role) {
    await recordHistory(context, id, 'role_changed', {
      from: current.role,
      to: member.role,
    });
    // The devices reconnect into the new role's audience.
    afterCommit(() => liveUpdates.disconnectUser(member.userId));
  }
  if (isDemotion(current.role, member.role)) {
    await removeStoredCopies(context, member);
  }
  if (member.active !== current.active) {
    await recordHistory(
      context,
      id,
      member.active ? 'member_reactivated' : 'member_deactivated',
    );
    await revokeUserSessions(context, member.userId);
  }
  if (!member.active) {
    await stopTimerOnDeactivation(context, id);
  }
  announceChange(context, 'members', EVERYONE);
  return getMember(context, member);
}

export const getProfile = context => getMember(context, context.member);

export const updateProfile = (context, {name, expectedVersion}) =>
  updateMember(context, {id: context.member.id, name, expectedVersion});
