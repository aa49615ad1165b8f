import {notificationListing} from '@kaambahi/domain/listings/notifications';
import {getVisibleKinds} from '@kaambahi/domain/notifications';
import _ from 'lodash';
import {announceChange} from './changes.js';
import {fetchPage} from './paging.js';
import {buildRecord, requireRecord} from './records.js';

const announceToMember = (context, memberId) =>
  announceChange(context, 'notifications', {memberIds: [memberId]});

/**
 * Notifies each of `memberIds` once, in the caller's transaction, skipping the
 * actor, null ids, inactive members and those who muted `kind`. `params` must
 * hold no member's name, because erasure does not rewrite it.
 */
export async function notifyMembers(
  context,
  {memberIds, kind, recordId, params = {}},
) {
  const {store, orgId, member, now} = context;
  const actorId = member?.id ?? null;
  const candidateIds = _.without(_.compact(memberIds), actorId);
  if (candidateIds.length === 0) {
    return;
  }

  const recipients = await store.notificationSettings.listRecipients(
    orgId,
    candidateIds,
    kind,
  );
  for (const {id: memberId} of recipients) {
    await store.notifications.insert(
      buildRecord(context, {
        memberId,
        actorId,
        kind,
        recordId,
        params,
        read: false,
        createdAt: now,
      }),
    );
    announceToMember(context, memberId);
  }
}

/**
 * Marks read the notifications whose matter the caller has handled. `filter` is
 * `{recordId, kinds}`, optionally narrowed by `memberId` and `params`.
 */
export async function resolveNotifications(context, filter) {
  const rows = await context.store.notifications.markReadByRecord(
    context.orgId,
    filter,
  );
  if (rows.length > 0) {
    announceChange(context, 'notifications', {
      memberIds: _.uniq(_.map(rows, 'memberId')),
    });
  }
}

/** For a draft that is being issued or deleted. */
export async function resolveFailedRun(context, {id, recurringId}) {
  if (recurringId) {
    await resolveNotifications(context, {
      recordId: recurringId,
      kinds: ['recurring_run_failed'],
      params: {documentId: id},
    });
  }
}

export const listNotifications = ({store, member}, query) =>
  fetchPage(notificationListing, query, filter =>
    store.notifications.list(member.id, {
      ...filter,
      kinds: getVisibleKinds(member),
    }),
  );

export const countNotifications = ({store, member}) =>
  store.notifications.count(member.id, getVisibleKinds(member));

export async function markNotificationRead(context, {id}) {
  const {store, member} = context;
  const notification = requireRecord(
    await store.notifications.markRead(member.id, getVisibleKinds(member), id),
  );
  announceToMember(context, member.id);
  return notification;
}

export async function markAllNotificationsRead(context) {
  await context.store.notifications.markAllRead(context.member.id);
  announceToMember(context, context.member.id);
  return countNotifications(context);
}
