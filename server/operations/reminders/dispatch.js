import {MAX_LISTED_INVOICE_COUNT} from '@kaambahi/domain/reminders/invoices';
import {listSentOrWaiting} from '@kaambahi/domain/reminders/schedule';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {buildCsvFile} from '../csv.js';
import {buildMessage} from '../mail/message.js';
import {saveMailStatus} from '../mail/status.js';
import {listStillUnpaid, separateHeldInvoices} from './invoices.js';
import {composeReminder} from './queue.js';
import {getSchedule} from './settings.js';

const buildInvoiceListFile = invoices =>
  buildCsvFile({
    name: 'Unpaid invoices.csv',
    columns: {
      Invoice: _.property('number'),
      Date: _.property('date'),
      'Due date': _.property('dueDate'),
      Total: _.property('total'),
      'Balance due': _.property('balance'),
    },
    rows: invoices,
  });

async function isScheduleActive(context, clientId) {
  const {store, orgId} = context;
  const {enabled} = await getSchedule(context);
  return enabled && !(await store.reminders.findExclusion(orgId, clientId));
}

/** Returns a Set of the invoice ids that a newer reminder to the same address covers. */
async function getSupersededIds({store, orgId}, {clientId, mailId, recipient}) {
  const reminders = await store.reminders.listByClients(orgId, [clientId]);
  // Mail ids sort by creation time.
  const newerReminders = listSentOrWaiting(reminders).filter(
    other => other.mailId > mailId && other.recipient === recipient,
  );
  return new Set(_.flatMap(newerReminders, 'invoiceIds'));
}

async function listCurrentInvoices(context, reminder) {
  if (
    reminder.isScheduled &&
    !(await isScheduleActive(context, reminder.clientId))
  ) {
    return [];
  }
  const supersededIds = await getSupersededIds(context, reminder);
  const {invoices} = await separateHeldInvoices(
    context,
    await listStillUnpaid(context, reminder),
  );
  return invoices.filter(({id}) => !supersededIds.has(id));
}

/**
 * Brings a reminder's mail up to date and marks it dispatched. Returns
 * `{mail, reminder, invoices}`, or null when it must not be sent.
 */
async function claimReminder(context, {clientId, mailId}) {
  const {store, orgId, today} = context;
  await store.reminders.lockByClient(clientId);
  const queued = await store.reminders.findByMail(orgId, mailId);
  if (queued?.status !== 'waiting') {
    return null;
  }
  const queuedMail = await store.mails.find(orgId, mailId);
  // An earlier attempt ended with no result, so the client may have this mail already.
  if (queued.isDispatched) {
    await saveMailStatus(context, queuedMail, 'failed');
    return null;
  }
  const invoices = await listCurrentInvoices(context, queued);
  if (invoices.length === 0) {
    await saveMailStatus(context, queuedMail, 'withdrawn');
    return null;
  }

  const mail = {
    ...queuedMail,
    ...(await composeReminder(context, queued, invoices)),
  };
  const reminder = {
    ...queued,
    invoiceIds: _.map(invoices, 'id'),
    date: today,
    isDispatched: true,
  };
  await store.mails.saveContent(mail);
  await store.reminders.update(reminder);
  return {mail, reminder, invoices};
}

/** Sends a queued reminder at most once, about what is owed now. Throws the mailer's errors. */
export async function dispatchReminder(context, queuedReminder) {
  const claim = await runInTransaction(context, transaction =>
    claimReminder(transaction, queuedReminder),
  );
  if (!claim) {
    return;
  }

  const {mail, reminder, invoices} = claim;
  const extraFiles =
    invoices.length > MAX_LISTED_INVOICE_COUNT
      ? [buildInvoiceListFile(invoices)]
      : [];
  try {
    await context.mailer.sendMail(
      await buildMessage(context, mail, extraFiles),
    );
  } catch (error) {
    await context.store.reminders.update({...reminder, isDispatched: false});
    throw error;
  }
  await runInTransaction(context, transaction =>
    saveMailStatus(
      transaction,
      {id: mail.id, documentIds: reminder.invoiceIds},
      'sent',
      'reminded',
    ),
  );
}
