import {canRemind} from '@kaambahi/domain/time/approval';
import {assertWeekStarted} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {announceChange} from '../changes.js';
import {recordHistory} from '../history.js';
import {queueMail} from '../mail/queue.js';
import {notifyMembers, resolveNotifications} from '../notifications.js';
import {requireRecord} from '../records.js';
import {listUnsubmittedWeeks} from './weeks.js';

async function sendReminder(context, {id, memberId, startDate}) {
  const {store, orgId, member} = context;
  const kind = 'week_reminder';
  await recordHistory(context, id, 'week_reminded');
  await resolveNotifications(context, {recordId: id, kinds: [kind]});
  await notifyMembers(context, {
    memberIds: [memberId],
    kind,
    recordId: id,
    params: {weekStart: startDate},
  });
  // Someone who has not submitted is unlikely to have the app open.
  await queueMail(context, {
    kind,
    recipient: (await store.members.find(orgId, memberId)).email,
    params: {weekId: id, senderId: member.id},
  });
}

/** Lists the admins, and the managers who share a project with one of `memberIds`. */
async function listApproverIds({store, orgId}, memberIds) {
  const projects = (await store.projects.list(orgId, {})).filter(
    project =>
      project.status !== 'archived' &&
      _.intersection(project.memberIds, memberIds).length > 0,
  );
  return store.timesheetWeeks.listApproverIds(orgId, _.map(projects, 'id'));
}

/** Reminds those whom the caller sees as unsubmitted in the week of `date`, or only `memberIds`. */
export async function remindUnsubmitted(context, {date, memberIds}) {
  const {store, orgId, member, today} = context;
  assertWeekStarted({startDate: date}, today);
  // Locked so that two approvers cannot both send today's reminder.
  await store.organisations.lock(orgId);
  const {items} = await listUnsubmittedWeeks(context, {date});
  const weeks =
    memberIds?.map(memberId =>
      requireRecord(_.find(items, {memberId}), 'week_not_awaited'),
    ) ?? items;
  const dueWeeks = weeks.filter(week => canRemind(member, week, today));

  for (const week of dueWeeks) {
    await sendReminder(context, week);
  }
  const remindedIds = _.map(dueWeeks, 'memberId');
  announceChange(context, 'timesheetWeeks', {
    memberIds: await listApproverIds(context, remindedIds),
  });
  return {memberIds: remindedIds};
}
