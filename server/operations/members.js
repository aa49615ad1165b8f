import {memberListing} from '@kaambahi/domain/listings/members';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {isAdmin} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {composeInvitationMail} from '../mail/accountMails.js';
import {revokeUserSessions} from './accounts/sessions.js';
import {announceChange, EVERYONE} from './changes.js';
import {recordHistory} from './history.js';
import {queueMail} from './mail/queue.js';
import {fetchPage} from './paging.js';
import {buildRecord, createId, requireRecord} from './records.js';

const presentMember = (viewer, member) =>
  isAdmin(viewer) ? member : _.omit(member, 'hourlyCost');

export const listMembers = ({store, orgId, member: viewer}, query) =>
  fetchPage(memberListing, query, async filter => {
    const members = await store.members.list(orgId, filter);
    return members.map(member => presentMember(viewer, member));
  });

export const getMember = async ({store, orgId, member: viewer}, {id}) =>
  presentMember(viewer, requireRecord(await store.members.find(orgId, id)));

export async function inviteMember(context, fields) {
  const {store, orgId} = context;
  const user = await store.users.findOrInsert({
    id: createId(),
    email: fields.email,
  });
  if (await store.members.findByUser(user.id)) {
    throw new Refusal('member_email_taken');
  }

  const member = buildRecord(context, {...fields, userId: user.id});
  await store.members.insert(member);
  await recordHistory(context, member.id, 'member_invited', {
    role: member.role,
  });
  const organisation = await store.organisations.find(orgId);
  await queueMail(context, {
    recipient: member.email,
    ...composeInvitationMail({member, organisation}),
  });
  announceChange(context, 'members', EVERYONE);
  return member;
}

export async function updateMember(context, {id, ...changes}) {
  const {store, orgId, afterCommit, liveUpdates} = context;
  // Locked so that two admins cannot demote each other at once.
  await store.organisations.lock(orgId);
  const current = requireRecord(await store.members.find(orgId, id));
  const member = {...current, ...changes};
  await store.members.update(member);

  const activeAdmins = await store.members.list(orgId, {
    role: 'admin',
    active: true,
  });
  if (activeAdmins.length === 0) {
    throw new Refusal('last_admin');
  }
  if (member.role !== current.role) {
    await recordHistory(context, id, 'role_changed', {
      from: current.role,
      to: member.role,
    });
    // The devices reconnect into the new role's audience.
    afterCommit(() => liveUpdates.disconnectUser(member.userId));
  }
  if (member.active !== current.active) {
    await recordHistory(
      context,
      id,
      member.active ? 'member_reactivated' : 'member_deactivated',
    );
    await revokeUserSessions(context, member.userId);
  }
  announceChange(context, 'members', EVERYONE);
  return member;
}
