import {Refusal} from '@kaambahi/domain/refusals/index';
import {isAdmin} from '@kaambahi/domain/roles';
import {
  applyApproval,
  applyRejection,
  applyReopening,
  applySubmission,
} from '@kaambahi/domain/time/approval';
import {parseWeekId} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {notifyMembers, resolveNotifications} from '../notifications.js';
import {presentWeek, requireVisibleWeek} from './weeks.js';

const WEEK_KINDS = [
  'week_submitted',
  'week_approved',
  'week_rejected',
  'week_reopened',
  'week_reminder',
];

async function lockWeek(context, id) {
  await context.store.timeEntries.lockMember(parseWeekId(id).memberId);
  return requireVisibleWeek(context, id);
}

const listApproverIds = ({store, orgId}, week) =>
  store.timesheetWeeks.listApproverIds(orgId, _.map(week.projects, 'id'));

/** A week's new status supersedes its earlier notifications. */
async function notifyOfWeek(context, week, kind, memberIds = [week.memberId]) {
  await resolveNotifications(context, {recordId: week.id, kinds: WEEK_KINDS});
  await notifyMembers(context, {
    memberIds,
    kind,
    recordId: week.id,
    params: {weekStart: week.startDate},
  });
}

async function saveWeek(context, week, action, details) {
  const {store, member} = context;
  await store.timesheetWeeks.save(week);
  await recordHistory(context, week.id, action, details);
  announceChange(context, 'timesheetWeeks', {
    memberIds: [week.memberId, ...(await listApproverIds(context, week))],
  });
  // Every manager sees the value of approved hours, not only this week's approvers.
  announceChange(context, 'unbilledTime', FINANCE_TEAM);
  const approverName = week.approverId ? member.name : null;
  return presentWeek({...week, approverName}, member);
}

/** An admin submits for a deactivated member, whose hours could otherwise never be billed. */
async function canSubmitWeek({store, orgId, member}, {memberId}) {
  return (
    memberId === member.id ||
    (isAdmin(member) && !(await store.members.find(orgId, memberId)).active)
  );
}

export async function submitWeek(context, {id}) {
  const {store} = context;
  const current = await lockWeek(context, id);
  if (!(await canSubmitWeek(context, current))) {
    throw new Refusal('week_not_own');
  }
  const week = applySubmission(
    current,
    await store.timeEntries.findRunning(current.memberId),
    context.today,
  );
  await notifyOfWeek(
    context,
    week,
    'week_submitted',
    await listApproverIds(context, week),
  );
  return saveWeek(context, week, 'week_submitted');
}

export async function approveWeek(context, {id}) {
  const current = await lockWeek(context, id);
  const week = applyApproval(current, context.member, context.today);
  if (week.status === 'approved') {
    await notifyOfWeek(context, week, 'week_approved');
  } else {
    await resolveNotifications(context, {
      recordId: id,
      kinds: ['week_submitted'],
      memberId: context.member.id,
    });
  }
  return saveWeek(context, week, 'week_approved', {
    projectIds: _.difference(
      week.approvedProjectIds,
      current.approvedProjectIds,
    ),
  });
}

// A reason is free text about a person, so it stays out of the immutable history.
export async function rejectWeek(context, {id, reason}) {
  const week = applyRejection(
    await lockWeek(context, id),
    context.member,
    reason,
  );
  await notifyOfWeek(context, week, 'week_rejected');
  return saveWeek(context, week, 'week_rejected');
}

export async function reopenWeek(context, {id, reason}) {
  const week = applyReopening(
    await lockWeek(context, id),
    context.member,
    reason,
  );
  await notifyOfWeek(context, week, 'week_reopened');
  return saveWeek(context, week, 'week_reopened');
}
