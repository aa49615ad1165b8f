import {isOverdue} from '@kaambahi/domain/documents/status';
import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {planReminder} from '@kaambahi/domain/reminders/schedule';
import _ from 'lodash';
import {
  getHeldInvoiceIds,
  getQuestionedInvoiceIds,
  listUnpaidInvoices,
} from './invoices.js';

const CLIENT_BATCH_SIZE = 200;

/** Loads what decides a run of `schedule` on `date`. */
export const loadCriteria = async (context, schedule, date) => ({
  schedule,
  heldInvoiceIds: await getHeldInvoiceIds(context),
  questionedInvoiceIds: await getQuestionedInvoiceIds(context, date),
  today: date,
});

/**
 * Returns the reminder plan, with its `client`, of each overdue client that
 * `filter` selects. `criteria` is a result of `loadCriteria`.
 */
export async function listPlans(context, criteria, filter) {
  const {store, orgId} = context;
  const {today} = criteria;
  const clients = await store.reminders.listOverdueClients(orgId, {
    ...filter,
    today,
    limit: CLIENT_BATCH_SIZE,
  });
  const clientIds = _.map(clients, 'id');
  const invoices = await listUnpaidInvoices(context, clientIds);
  const reminders = await store.reminders.listByClients(orgId, clientIds);
  const invoicesByClient = _.groupBy(
    invoices.filter(
      invoice => isOverdue(invoice, today) && !isIrnPending(invoice),
    ),
    'clientId',
  );
  const remindersByClient = _.groupBy(reminders, 'clientId');

  return clients.map(client => ({
    client,
    ...planReminder(
      {
        client,
        invoices: invoicesByClient[client.id] ?? [],
        reminders: remindersByClient[client.id] ?? [],
      },
      criteria,
    ),
  }));
}

/** Yields the plan of every overdue client, by name, starting past the client `after`. */
export async function* iteratePlans(context, criteria, after) {
  let cursor = after;
  do {
    const plans = await listPlans(context, criteria, {after: cursor});
    yield* plans;
    cursor = plans[CLIENT_BATCH_SIZE - 1]?.client;
  } while (cursor);
}
