import {formatDate} from '@kaambahi/domain/dateFormats';
import {isOverdue} from '@kaambahi/domain/documents/status';
import {formatMoney} from '@kaambahi/domain/money';
import {
  MAX_LISTED_INVOICE_COUNT,
  takeListedInvoices,
} from '@kaambahi/domain/reminders/invoices';
import _ from 'lodash';
import {
  formatBalance,
  formatEnterpriseNote,
  formatReminderSubject,
  listAmountFacts,
} from './reminderWording.js';

function formatInvoice(invoice, today) {
  const {number, poNumber, balance, currency, dueDate, paymentUrl} = invoice;
  const verb = isOverdue(invoice, today) ? 'was' : 'is';
  return _.compact([
    poNumber ? `Invoice ${number}, PO number ${poNumber}` : `Invoice ${number}`,
    `${formatMoney(balance, currency)} ${verb} due on ${formatDate(dueDate)}`,
    paymentUrl && `View and pay: ${paymentUrl}`,
  ]).join('\n');
}

function formatTotal(invoices) {
  const facts = listAmountFacts(invoices, 'Total due');
  const isRepetition = invoices.length === 1 && facts.length === 1;
  return isRepetition ? null : facts.map(fact => fact.join(': ')).join('\n');
}

/** Returns `{subject, text}`, short enough for a chat. `invoices` are as for `composeReminderMail`. */
export function composeReminderText({organisation, client, invoices, today}) {
  const unlistedInvoices = invoices.slice(MAX_LISTED_INVOICE_COUNT);
  const paragraphs = [
    `Hello ${client.contactName ?? client.name}, this is a gentle reminder from ${organisation.name}:`,
    ...takeListedInvoices(invoices).map(invoice =>
      formatInvoice(invoice, today),
    ),
    unlistedInvoices.length > 0 &&
      `${unlistedInvoices.length} more: ${formatBalance(unlistedInvoices)}`,
    formatTotal(invoices),
    formatEnterpriseNote(organisation, client),
    'If you have already paid, thank you, and please ignore this.',
  ];
  return {
    subject: formatReminderSubject(invoices, organisation),
    text: _.compact(paragraphs).join('\n\n'),
  };
}
