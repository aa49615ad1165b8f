import {isForeign} from '@kaambahi/domain/currencies';
import {
  MAX_LISTED_INVOICE_COUNT,
  takeAttachedInvoices,
  takeListedInvoices,
} from '@kaambahi/domain/reminders/invoices';
import _ from 'lodash';
import {composeReminderMail} from '../../mail/reminderMail.js';
import {composeReminderText} from '../../mail/reminderText.js';
import {getMailedAccountUrl} from '../clientAccounts/links.js';
import {buildCsvFile} from '../csv.js';
import {lockDocument} from '../documents/reading.js';
import {getPaymentUrl} from '../mail/paymentUrl.js';
import {listStillUnpaid} from './invoices.js';

const buildInvoiceListFile = invoices =>
  buildCsvFile({
    name: 'Unpaid invoices.csv',
    columns: {
      Invoice: _.property('number'),
      Date: _.property('date'),
      'Due date': _.property('dueDate'),
      ...(isForeign(invoices[0]) && {Currency: _.property('currency')}),
      Total: _.property('total'),
      'Balance due': _.property('balance'),
    },
    rows: invoices,
  });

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

/** Composes the mail about those of `invoiceIds` that are unpaid. Needs a transaction. */
export async function composeReminder(
  context,
  {clientId, invoiceIds, message, mayLinkToAccount},
) {
  const {store, orgId, today} = context;
  const invoices = await listStillUnpaid(context, {clientId, invoiceIds});
  return {
    ...composeReminderMail({
      organisation: await store.organisations.find(orgId),
      client: await store.clients.find(orgId, clientId),
      invoices: await addPaymentUrls(context, invoices),
      accountUrl:
        mayLinkToAccount && invoices.length > 1
          ? await getMailedAccountUrl(context, clientId)
          : null,
      message,
      today,
    }),
    documentIds: _.map(takeAttachedInvoices(invoices), 'id'),
    files:
      invoices.length > MAX_LISTED_INVOICE_COUNT
        ? [buildInvoiceListFile(invoices)]
        : [],
  };
}

/** A chat can have anyone in it, so the text links to each invoice and never to the account page. */
export const composeSharedReminder = async (context, {client, invoices}) =>
  composeReminderText({
    organisation: await context.store.organisations.find(context.orgId),
    client,
    invoices: await addPaymentUrls(context, invoices),
    today: context.today,
  });
