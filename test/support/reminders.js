import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {createContext} from '../../server/operations/context.js';
import {deliverMail} from '../../server/operations/mail/delivery.js';
import {createAdmin, generateEmail} from './accounts.js';
import {createClient, createInvoice} from './billing.js';
import {listComments} from './messages.js';
import {PAYMENT_DETAILS} from './paymentLinks.js';
import {signInOn} from './recurring.js';
import {waitUntil} from './waitUntil.js';

/** ₹2,360, seven days overdue on TODAY. */
export const createOverdueInvoice = (api, client, fields = {}) =>
  createInvoice(api, {
    clientId: client.id,
    date: '2026-12-01',
    dueDate: '2026-12-31',
    ...fields,
  });

/** Creates an organisation with one client, who has an address and one overdue invoice. */
export async function createDebtor(
  server,
  organisationFields = PAYMENT_DETAILS,
) {
  const admin = await createAdmin(server, organisationFields);
  const client = await createClient(admin, {email: generateEmail('client')});
  return {admin, client, invoice: await createOverdueInvoice(admin, client)};
}

export const sendReminder = (api, client, fields = {}) =>
  api.post(`/clients/${client.id}/reminders`, fields);

export const enableSchedule = (api, timing = {}) =>
  api.patch('/reminder-schedule', {enabled: true, ...timing});

export async function runReminderJobOn(server, account, date) {
  const api = await signInOn(server, account, date);
  await runReminderJob(server.parts);
  return api;
}

export const listThread = (api, client) =>
  listComments(api, {parentType: 'client', parentId: client.id});

/** Waits until no mail in the client's thread is waiting, and returns what the client received. */
export async function listReceivedMails(server, api, client) {
  await waitUntil(
    async () =>
      !_.some(await listThread(api, client), {email: {status: 'waiting'}}),
  );
  return _.filter(server.mailbox.messages, {to: client.email});
}

/** Keeps mail waiting for the rest of the test, as a mail server outage does. */
export const suspendMailJobs = (testContext, server) =>
  testContext.mock.method(server.parts.jobs, 'enqueueJob', _.noop);

export const runMailJob = (server, {orgId, mailId}) =>
  deliverMail(createContext(server.parts, {orgId}), {id: mailId});
