import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, formatRupees} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatDay, formatWeek} from '@kaambahi/domain/time/formats';
import {isWeekReturned} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {composeMail} from './layout.js';

const MAX_ROW_COUNT = 5;

const formatCreationDate = ({createdAt}) => formatDate(getIndiaDate(createdAt));

// A notification of any other kind is counted, but has no row.
const NOTIFICATION_FORMATTERS = {
  task_assigned: ({actorName, params}) => ({
    title: params.title,
    caption: `${actorName} assigned this to you`,
  }),
  task_commented: ({actorName, params}) => ({
    title: params.title,
    caption: `${actorName} commented`,
  }),
  expense_rejected: ({actorName, params}) => ({
    title: params.title,
    caption: `${actorName} rejected this expense`,
  }),
  week_reminder: ({actorName, params}) => ({
    title: formatWeek(params.weekStart),
    caption: `${actorName} reminded you to submit this week`,
  }),
  question_asked: ({params}) => ({
    title: params.clientName,
    caption: `They asked about ${params.number}`,
  }),
  quote_accepted: ({params}) => ({
    title: params.clientName,
    caption: `They accepted ${params.number}`,
  }),
  quote_declined: ({params}) => ({
    title: params.clientName,
    caption: `They declined ${params.number}`,
  }),
  recurring_run_failed: ({params}) => ({
    title: params.clientName,
    caption: 'Their recurring invoice needs a look',
  }),
  mail_delayed: ({params}) => ({
    title: params.recipient,
    caption: 'An e-mail to them is delayed',
  }),
};

function buildNotificationRow(notification) {
  const texts = NOTIFICATION_FORMATTERS[notification.kind]?.(notification);
  return texts && {...texts, value: formatCreationDate(notification)};
}

// Keyed as the content is. `buildRow(record, date)` takes the digest's date.
const SECTIONS = {
  notifications: {
    title: 'Unread notifications',
    buildRow: buildNotificationRow,
  },
  dueTasks: {
    title: 'Tasks due',
    buildRow: ({title, projectName, dueDate}, date) => ({
      title,
      caption: projectName,
      value: dueDate === date ? 'Today' : formatDate(dueDate),
    }),
  },
  weeksToSubmit: {
    title: 'Weeks to submit',
    buildRow: week => ({
      title: formatWeek(week.startDate),
      caption: isWeekReturned(week)
        ? `Rejected: ${week.reason}`
        : 'Not submitted',
      value: formatDuration(week.minutes),
    }),
  },
  weeksToApprove: {
    title: 'Weeks to approve',
    buildRow: week => ({
      title: week.memberName,
      caption: formatWeek(week.startDate),
      value: formatDuration(week.minutes),
    }),
  },
  expensesToApprove: {
    title: 'Expenses to approve',
    buildRow: expense => ({
      title: expense.memberName,
      caption: expense.description,
      value: formatRupees(expense.amount),
    }),
  },
  paymentReports: {
    title: 'Payments to confirm',
    buildRow: report => ({
      title: report.clientName,
      caption:
        report.allocations.length > 1
          ? `Reported on ${report.allocations.length} invoices`
          : `Reported on ${report.invoiceNumber}`,
      value: formatMoney(report.amount, report.currency),
    }),
  },
  deposits: {
    title: 'Bank deposits to confirm',
    buildRow: deposit => ({
      title: formatDate(deposit.date),
      caption: deposit.narration,
      value: formatRupees(deposit.unmatchedAmount),
    }),
  },
  failedMails: {
    title: 'E-mails that failed',
    buildRow: mail => ({
      title: mail.recipient,
      caption: 'Not delivered',
      value: formatCreationDate(mail),
    }),
  },
};

function buildSectionBlocks({title, buildRow}, records, date) {
  const rows = _.compact(
    _.take(records, MAX_ROW_COUNT).map(record => buildRow(record, date)),
  );
  const omittedCount = records.length - rows.length;
  return _.compact([
    {subheading: `${title} (${records.length})`},
    rows.length > 0 && {rows},
    omittedCount > 0 && `${omittedCount} more in the app.`,
  ]);
}

export const composeDigestMail = ({member, date, content}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `Waiting for you on ${formatDay(date)}`,
    blocks: [
      `Good morning, ${member.name}. This is waiting for you in the Kaambahi app.`,
      ..._.flatMap(content, (records, name) =>
        buildSectionBlocks(SECTIONS[name], records, date),
      ),
      {
        footer:
          'You get this digest on working mornings, and only when something needs you. To turn it off, open Settings in the app, then Notifications.',
      },
    ],
  });
