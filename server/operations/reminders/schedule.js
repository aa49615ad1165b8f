import {isOfficeTime} from '@kaambahi/domain/reminders/officeHours';
import {runInTransaction} from '../context.js';
import {runRecurringRules} from '../recurring/runs.js';
import {iteratePlans, listPlans, loadCriteria} from './plans.js';
import {queueReminder} from './queue.js';
import {getSchedule} from './settings.js';

async function remindIfDue(context, criteria, clientId) {
  await context.store.reminders.lockByClient(clientId);
  // Planned again, because another server or a member may have held the lock first.
  const [plan] = await listPlans(context, criteria, {id: clientId});
  if (plan?.status !== 'due') {
    return;
  }
  const client = await context.store.clients.find(context.orgId, clientId);
  await queueReminder(
    context,
    {client, invoices: plan.invoices, isScheduled: true},
    {to: plan.client.email},
  );
}

/** Queues one mail for each client who is due. One failing client stops no other. */
export async function sendScheduledReminders(context) {
  const schedule = await getSchedule(context);
  // A server that starts at night runs this job too.
  if (!schedule.enabled || !isOfficeTime(context.now)) {
    return;
  }
  const errors = [];
  // After downtime the daily job may still be issuing invoices that these reminders must cover.
  await runRecurringRules(context).catch(error => errors.push(error));
  const criteria = await loadCriteria(context, schedule, context.today);

  for await (const {client, status} of iteratePlans(context, criteria)) {
    if (status === 'due') {
      await runInTransaction(context, transaction =>
        remindIfDue(transaction, criteria, client.id),
      ).catch(error => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `The reminder run of orgId=${context.orgId} had ${errors.length} error(s)`,
    );
  }
}
