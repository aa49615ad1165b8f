import {areSavedAddresses} from '@kaambahi/domain/clients';
import {compareRecords} from '@kaambahi/domain/listings/listing';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {listSentOrWaiting} from '@kaambahi/domain/reminders/schedule';
import _ from 'lodash';
import {
  getQuestionedInvoiceIds,
  listStillUnpaid,
  requireRemindableInvoices,
} from './invoices.js';
import {getSchedule} from './settings.js';

const QUEUE_ORDER = {sortFields: ['createdAt', 'mailId'], sortOrder: 'asc'};

async function isScheduleActive(context, clientId) {
  const {store, orgId} = context;
  const {enabled} = await getSchedule(context);
  return enabled && !(await store.reminders.findExclusion(orgId, clientId));
}

/** Returns the invoice ids that a newer reminder to the same address covers. */
async function listSupersededIds({store, orgId}, reminder) {
  const {clientId, recipient} = reminder;
  const reminders = await store.reminders.listByClients(orgId, [clientId]);
  return _.filter(listSentOrWaiting(reminders), {recipient})
    .filter(other => compareRecords(QUEUE_ORDER, other, reminder) > 0)
    .flatMap(other => other.invoiceIds);
}

/** Narrows a queued reminder to what is owed now, and returns its mail's params. Refuses if nothing is left. */
export async function refreshReminder(context, mail) {
  const {store, orgId, today} = context;
  const {id: mailId, params, recipient, senderId, createdAt} = mail;
  const reminder = {...params, mailId, recipient, createdAt};
  // A member's retry gives a scheduled reminder a sender, and so makes it a manual one.
  if (!senderId && !(await isScheduleActive(context, params.clientId))) {
    throw new Refusal('email_not_needed');
  }
  const invoices = await requireRemindableInvoices(
    context,
    await listStillUnpaid(context, reminder),
  );
  const invoiceIds = _.difference(
    _.map(invoices, 'id'),
    await listSupersededIds(context, reminder),
    senderId ? [] : [...(await getQuestionedInvoiceIds(context, today))],
  );
  if (invoiceIds.length === 0) {
    throw new Refusal('email_not_needed');
  }

  await store.reminders.update({orgId, mailId, invoiceIds, date: today});
  const client = await store.clients.find(orgId, params.clientId);
  // Decided at each attempt, because a retry may change the address.
  const mayLinkToAccount = areSavedAddresses(client, [recipient, ...mail.cc]);
  return {...params, invoiceIds, mayLinkToAccount};
}
