import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {getVisibleKinds} from '@kaambahi/domain/notifications';
import {hasFinanceRole, isAdmin} from '@kaambahi/domain/roles';
import {
  getWeekStart,
  isWeekReturned,
  needsSubmission,
} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {getViewerFilter} from '../projects/access.js';
import {listWeeks} from '../time/weeks.js';

// An approval needs no action. The others have sections of their own, which list what is still open.
const OMITTED_KINDS = [
  'expense_approved',
  'week_approved',
  'week_rejected',
  'week_reopened',
  'week_submitted',
  'payment_reported',
  'mail_failed',
];

async function listUnreadNotifications({store, orgId, member}) {
  const notifications = await store.notifications.list(member.id, {
    kinds: _.difference(getVisibleKinds(member), OMITTED_KINDS),
    read: false,
  });
  const membersById = _.keyBy(await store.members.list(orgId, {}), 'id');
  // Several comments on one task take one row.
  return _.uniqBy(
    notifications,
    ({kind, recordId}) => `${kind}:${recordId}`,
  ).map(notification => ({
    ...notification,
    actorName: membersById[notification.actorId]?.name,
  }));
}

async function listDueTasks({store, orgId, member, today}) {
  const tasks = await store.tasks.list(orgId, {
    assigneeId: member.id,
    open: true,
    ...getViewerFilter(member),
  });
  const dueTasks = tasks.filter(({dueDate}) => dueDate && dueDate <= today);
  return _.orderBy(dueTasks, 'dueDate', 'desc');
}

async function listWeeksToSubmit(context) {
  const {member, today} = context;
  const {items} = await listWeeks(context, {
    memberId: member.id,
    limit: MAX_PAGE_SIZE,
  });
  return items
    .filter(week => needsSubmission(week, today))
    .filter(
      week => isWeekReturned(week) || week.startDate < getWeekStart(today),
    );
}

/** An admin can open any failed mail from Settings, and a manager only from its notification. */
async function listFailedMails({store, orgId, member}) {
  const mails = _.filter(await store.mails.listUndelivered(orgId, {}), {
    status: 'failed',
  });
  if (isAdmin(member)) {
    return mails;
  }
  const notifications = await store.notifications.list(member.id, {
    kinds: ['mail_failed'],
  });
  return mails.filter(mail => _.some(notifications, {recordId: mail.id}));
}

async function loadFinanceContent(context) {
  const {store, orgId, member} = context;
  const weekPage = await listWeeks(context, {
    canApprove: true,
    limit: MAX_PAGE_SIZE,
  });
  return {
    weeksToApprove: weekPage.items,
    expensesToApprove: await store.expenses.list(orgId, {approver: member}),
    paymentReports: await store.paymentReports.list(orgId, {status: 'waiting'}),
    deposits: await store.bankLines.list(orgId, {status: 'open'}),
    failedMails: await listFailedMails(context),
  };
}

/** Returns what needs `context.member`, as an array of records for each section that has any. */
export async function loadDigestContent(context) {
  const content = {
    notifications: await listUnreadNotifications(context),
    dueTasks: await listDueTasks(context),
    weeksToSubmit: await listWeeksToSubmit(context),
    ...(hasFinanceRole(context.member) && (await loadFinanceContent(context))),
  };
  return _.omitBy(content, _.isEmpty);
}

export const hasDigestContent = async context =>
  !_.isEmpty(await loadDigestContent(context));
