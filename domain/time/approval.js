import _ from 'lodash';
import {getIndiaDate} from '../calendar.js';
import {Refusal} from '../refusals/index.js';
import {isAdmin} from '../roles.js';
import {assertWeekStarted, assertWeekUnlocked} from './entries.js';
import {getWeekRange} from './weeks.js';

// Here a week has `projects`: `{id, memberIds}` for each project with time in it.

/** Returns the week's projects whose entries `member` can sign off. */
const getApprovableProjectIds = (week, member) =>
  week.projects
    .filter(
      ({memberIds}) =>
        isAdmin(member) ||
        (member.role === 'manager' && memberIds.includes(member.id)),
    )
    .map(project => project.id);

export const isWeekApprover = (week, member) =>
  isAdmin(member) ||
  (week.memberId !== member.id &&
    getApprovableProjectIds(week, member).length > 0);

/** True while the week waits for a sign-off that `member` can give. */
export function canApproveWeek(week, member) {
  const pendingProjectIds = _.difference(
    getApprovableProjectIds(week, member),
    week.approvedProjectIds,
  );
  return (
    week.status === 'submitted' &&
    isWeekApprover(week, member) &&
    (isAdmin(member) || pendingProjectIds.length > 0)
  );
}

function assertDecidable(week, member) {
  if (!isWeekApprover(week, member)) {
    throw new Refusal('own_week_approval');
  }
  if (week.status !== 'submitted') {
    throw new Refusal('week_not_submitted');
  }
}

/** `timer` is the member's running timer, if any. One from an earlier week may run into this one. */
export function assertSubmittable(week, timer) {
  assertWeekUnlocked(week);
  if (timer && timer.date <= getWeekRange(week.startDate).to) {
    throw new Refusal('week_has_running_timer');
  }
}

export function applySubmission(week, timer, today) {
  assertWeekStarted(week, today);
  assertSubmittable(week, timer);
  return {
    ...week,
    status: 'submitted',
    approverId: null,
    reason: null,
    previousReason: week.reason,
  };
}

export function applyApproval(week, member, today) {
  assertDecidable(week, member);
  assertWeekStarted(week, today);
  if (!canApproveWeek(week, member)) {
    throw new Refusal('week_already_signed_off');
  }
  const approvedProjectIds = _.union(
    week.approvedProjectIds,
    getApprovableProjectIds(week, member),
  );
  const isComplete = week.projects.every(({id}) =>
    approvedProjectIds.includes(id),
  );
  return isComplete
    ? {...week, approvedProjectIds, status: 'approved', approverId: member.id}
    : {...week, approvedProjectIds};
}

const clearSignOffs = (week, member, reason) => ({
  ...week,
  approvedProjectIds: [],
  approverId: member.id,
  reason,
});

export function applyRejection(week, member, reason) {
  assertDecidable(week, member);
  return {...clearSignOffs(week, member, reason), status: 'rejected'};
}

export function applyReopening(week, admin, reason) {
  if (week.status !== 'approved') {
    throw new Refusal('week_not_approved');
  }
  return {...clearSignOffs(week, admin, reason), status: 'open'};
}

/** `week` is listed as unsubmitted. Its owner gets one reminder a day, from anyone else. */
export const canRemind = (approver, {memberId, remindedAt}, today) =>
  memberId !== approver.id && (!remindedAt || getIndiaDate(remindedAt) < today);
