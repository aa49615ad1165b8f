import {removeExpiredKeys} from '../http/idempotency.js';
import {removeIdleDevices} from '../operations/accounts/allowances.js';
import {removeIdleSessions} from '../operations/accounts/sessions.js';
import {removeExpiredIdTokens} from '../operations/accounts/sso.js';
import {createContext} from '../operations/context.js';
import {eraseDueMembers} from '../operations/deletion/erasure.js';
import {queueDigests} from '../operations/digest/schedule.js';
import {expireQuotes} from '../operations/documents/quoteExpiry.js';
import {requeueAbandonedMails} from '../operations/mail/queue.js';
import {runRecurringRules} from '../operations/recurring/runs.js';
import {sendScheduledReminders} from '../operations/reminders/schedule.js';
import {removeUnusedMedia} from '../operations/uploads.js';

// Each task opens its own transactions, and is safe to repeat and to run on two servers at once.
const ORGANISATION_TASKS = [
  expireQuotes,
  runRecurringRules,
  eraseDueMembers,
  requeueAbandonedMails,
];
const SERVER_TASKS = [
  removeIdleSessions,
  removeIdleDevices,
  removeExpiredKeys,
  removeExpiredIdTokens,
  removeUnusedMedia,
];

/** Runs every task, even after one fails, then throws if any failed. */
async function runJob(parts, organisationTasks, serverTasks = []) {
  const errors = [];
  const runTasks = async (tasks, actor) => {
    for (const task of tasks) {
      await task(createContext(parts, actor)).catch(error =>
        errors.push(error),
      );
    }
  };

  for (const {id} of await parts.store.organisations.listAll()) {
    await runTasks(organisationTasks, {orgId: id});
  }
  await runTasks(serverTasks);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} daily task(s) failed`);
  }
}

export const runDailyJob = parts =>
  runJob(parts, ORGANISATION_TASKS, SERVER_TASKS);

export const runReminderJob = parts => runJob(parts, [sendScheduledReminders]);

export const runDigestJob = parts => runJob(parts, [queueDigests]);
