import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  selectRemindedInvoices,
  takeAttachedInvoices,
  takeListedInvoices,
} from '@kaambahi/domain/reminders/invoices';
import {getLastReminderDate} from '@kaambahi/domain/reminders/schedule';
import _ from 'lodash';
import {formatReminderSubject} from '../../mail/reminderWording.js';
import {listSuggestedInvoiceIds} from '../bankLines/suggestions.js';
import {requireRecord} from '../records.js';
import {composeSharedReminder} from './composition.js';
import {
  listUnpaidInvoices,
  requireRemindableInvoices,
  separateHeldInvoices,
} from './invoices.js';
import {queueReminder} from './queue.js';

const listRemindedInvoices = async (context, clientId, invoiceId) =>
  selectRemindedInvoices(await listUnpaidInvoices(context, [clientId]), {
    invoiceId,
    today: context.today,
  });

export async function previewReminder(context, {id, invoiceId}) {
  const {store, orgId} = context;
  const client = requireRecord(await store.clients.find(orgId, id));
  const unpaidInvoices = await listRemindedInvoices(context, id, invoiceId);
  const {invoices, heldInvoices, coveredInvoices} = await separateHeldInvoices(
    context,
    unpaidInvoices,
  );
  const reports = await store.reminders.listWaitingReports(orgId);
  const organisation = await store.organisations.find(orgId);
  return {
    clientName: client.name,
    to: client.email,
    cc: client.ccEmails,
    subject: formatReminderSubject(invoices, organisation),
    currency: client.currency,
    invoices: takeListedInvoices(invoices),
    invoiceCount: invoices.length,
    balance: sumMoneyBy(invoices, 'balance'),
    coveredAmount: sumMoneyBy(invoices, 'coveredAmount'),
    coveredInvoiceIds: _.map(coveredInvoices, 'id'),
    heldCount: heldInvoices.length,
    hasPendingIrn: unpaidInvoices.some(isIrnPending),
    hasReportedPayment: heldInvoices.some(invoice =>
      _.some(reports, {invoiceId: invoice.id}),
    ),
    pdfCount: takeAttachedInvoices(invoices).length,
    hasPaymentLinks: hasPaymentDetails(organisation, client),
    lastReminderDate: getLastReminderDate(
      await store.reminders.listByClients(orgId, [id]),
    ),
  };
}

/** Caches the bank suggestions, so that remindClient holds no connection while deposits are matched. */
export async function prepareReminder(context, input) {
  await listSuggestedInvoiceIds(context);
  return input;
}

export async function remindClient(context, {clientId, invoiceId, ...email}) {
  const {store, orgId} = context;
  const client = requireRecord(await store.clients.find(orgId, clientId));
  const to = email.to ?? client.email;
  if (!to) {
    throw new Refusal('reminder_requires_email');
  }

  await store.reminders.lockByClient(clientId);
  const invoices = await requireRemindableInvoices(
    context,
    await listRemindedInvoices(context, clientId, invoiceId),
  );
  return queueReminder(context, {client, invoices}, {...email, to});
}

/** Returns `{subject, text}` for a share sheet. It creates the links, and records no reminder. */
export async function createReminderText(context, {id, invoiceId}) {
  const client = requireRecord(
    await context.store.clients.find(context.orgId, id),
  );
  const invoices = await requireRemindableInvoices(
    context,
    await listRemindedInvoices(context, id, invoiceId),
  );
  return composeSharedReminder(context, {client, invoices});
}
