import {
  takeAttachedInvoices,
  takeListedInvoices,
} from '@kaambahi/domain/reminders/invoices';
import _ from 'lodash';
import {composeReminderMail} from '../../mail/reminderMail.js';
import {lockDocument} from '../documents/reading.js';
import {getPaymentUrl} from '../mail/paymentUrl.js';
import {queueMail} from '../mail/queue.js';
import {listStillUnpaid, requireRemindableInvoices} from './invoices.js';

async function addPaymentUrls(context, invoices) {
  const urlsById = {};
  // Invoices are locked in id order everywhere, which prevents deadlocks.
  for (const {id} of _.sortBy(takeListedInvoices(invoices), 'id')) {
    urlsById[id] = await getPaymentUrl(
      context,
      await lockDocument(context, id),
    );
  }
  return invoices.map(invoice => ({
    ...invoice,
    paymentUrl: urlsById[invoice.id],
  }));
}

/** Returns a mail's `{subject, text, html, documentIds}`. Needs a transaction. */
export async function composeReminder(context, {clientId, message}, invoices) {
  const {store, orgId, today} = context;
  return {
    ...composeReminderMail({
      organisation: await store.organisations.find(orgId),
      client: await store.clients.find(orgId, clientId),
      invoices: await addPaymentUrls(context, invoices),
      message,
      today,
    }),
    documentIds: _.map(takeAttachedInvoices(invoices), 'id'),
  };
}

/** Returns the queued mail. The caller holds `reminders.lockByClient`. */
export async function queueReminder(
  context,
  {clientId, invoices, to, message = null, isScheduled = false},
) {
  const mail = await queueMail(context, {
    ...(await composeReminder(context, {clientId, message}, invoices)),
    recipient: to,
  });
  await context.store.reminders.insert({
    orgId: context.orgId,
    mailId: mail.id,
    clientId,
    invoiceIds: _.map(invoices, 'id'),
    message,
    isScheduled,
    date: context.today,
    isDispatched: false,
  });
  return mail;
}

/** Queues a failed reminder again, as a manual one. */
export async function requeueReminder(context, reminder, to) {
  const {clientId, message} = reminder;
  await context.store.reminders.lockByClient(clientId);
  const invoices = await requireRemindableInvoices(
    context,
    await listStillUnpaid(context, reminder),
  );
  return queueReminder(context, {clientId, invoices, to, message});
}
