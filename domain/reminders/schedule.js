import _ from 'lodash';
import {addDays} from '../calendar.js';
import {FIRST_VERSION} from '../edits/versions.js';
import {isCovered} from './invoices.js';
import {skipSunday} from './officeHours.js';

export const DEFAULT_SCHEDULE = {
  version: FIRST_VERSION,
  enabled: false,
  firstAfterDays: 3,
  intervalDays: 7,
  maxCount: 4,
};

const isSentOrWaiting = ({status}) => ['sent', 'waiting'].includes(status);

const hasFailed = ({failureReason}) => Boolean(failureReason);

const getLatestDate = reminders => _.max(_.map(reminders, 'date')) ?? null;

export const listSentOrWaiting = reminders => reminders.filter(isSentOrWaiting);

export const getLastReminderDate = reminders =>
  getLatestDate(listSentOrWaiting(reminders));

function listBelowLimit(invoices, {client, reminders}, maxCount) {
  // Failed reminders count until the client's address is corrected.
  const countedReminders = reminders.filter(
    reminder =>
      isSentOrWaiting(reminder) ||
      (hasFailed(reminder) && reminder.recipient === client.email),
  );
  const counts = _.countBy(_.flatMap(countedReminders, 'invoiceIds'));
  return invoices.filter(({id}) => (counts[id] ?? 0) < maxCount);
}

function calculateNextDate(invoices, reminders, schedule) {
  // A failed mail may still have arrived, so it starts an interval too.
  const lastAttemptDate = getLatestDate(
    reminders.filter(
      reminder => isSentOrWaiting(reminder) || hasFailed(reminder),
    ),
  );
  return skipSunday(
    _.max([
      addDays(_.min(_.map(invoices, 'dueDate')), schedule.firstAfterDays),
      lastAttemptDate && addDays(lastAttemptDate, schedule.intervalDays),
    ]),
  );
}

/**
 * Decides what `schedule` does for one client `today`, given the client's
 * overdue `invoices` and earlier `reminders`. Returns `{status, nextDate,
 * invoices}`. Only the status `due` sends a mail, about the returned invoices.
 */
export function planReminder(
  {client, invoices, reminders},
  {schedule, heldInvoiceIds, questionedInvoiceIds, today},
) {
  const buildSkip = (status, nextDate = null) => ({status, nextDate, invoices});
  if (client.isExcluded) {
    return buildSkip('excluded');
  }
  if (!client.email) {
    return buildSkip('no_email');
  }
  if (invoices.every(isCovered)) {
    return buildSkip('covered');
  }
  const unheldInvoices = _.reject(invoices, isCovered).filter(
    ({id}) => !heldInvoiceIds.has(id),
  );
  if (unheldInvoices.length === 0) {
    return buildSkip('payment_waiting');
  }
  const unquestionedInvoices = unheldInvoices.filter(
    ({id}) => !questionedInvoiceIds.has(id),
  );
  if (unquestionedInvoices.length === 0) {
    return buildSkip('question_waiting');
  }
  const candidates = listBelowLimit(
    unquestionedInvoices,
    {client, reminders},
    schedule.maxCount,
  );
  if (candidates.length === 0) {
    return buildSkip('limit_reached');
  }
  const nextDate = calculateNextDate(candidates, reminders, schedule);
  if (nextDate > today) {
    return buildSkip('later', nextDate);
  }

  const latestDueDate = addDays(today, -schedule.firstAfterDays);
  return {
    status: 'due',
    nextDate: today,
    invoices: candidates.filter(({dueDate}) => dueDate <= latestDueDate),
  };
}
