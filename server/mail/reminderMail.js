import {countDaysBetween} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {isOverdue} from '@kaambahi/domain/documents/status';
import {formatMoney} from '@kaambahi/domain/money';
import {
  MAX_LISTED_INVOICE_COUNT,
  takeAttachedInvoices,
  takeListedInvoices,
} from '@kaambahi/domain/reminders/invoices';
import _ from 'lodash';
import {formatFooter} from './clientMails.js';
import {composeBrandedMail} from './layout.js';
import {
  formatBalance,
  formatEnterpriseNote,
  formatReminderSubject,
  listAmountFacts,
} from './reminderWording.js';

const CLOSING =
  'If you have already paid, thank you, and please ignore this reminder. If anything needs clearing up, reply to this e-mail and we will be glad to help.';

function formatDueDate({dueDate}, today) {
  const dayCount = countDaysBetween(dueDate, today);
  const dueText = `Due ${formatDate(dueDate)}`;
  return dayCount > 1 ? `${dueText}\n${dayCount} days overdue` : dueText;
}

function describeOneInvoice([invoice], today) {
  const {number, date, dueDate, total, balance, currency, paymentUrl} = invoice;
  const verb = isOverdue(invoice, today) ? 'was' : 'is';
  return {
    sentences: [
      `This is a gentle reminder that invoice ${number} ${verb} due on ${formatDate(dueDate)}.`,
      !invoice.isImported && 'A copy is attached.',
    ],
    blocks: [
      {
        facts: _.compact([
          ['Invoice', number],
          invoice.poNumber && ['PO number', invoice.poNumber],
          ['Date', formatDate(date)],
          balance !== total && ['Invoice total', formatMoney(total, currency)],
          ...listAmountFacts([invoice], 'Balance due'),
        ]),
      },
      paymentUrl && {label: 'View and pay', url: paymentUrl},
    ],
  };
}

function describeAttachments(invoices) {
  const pdfCount = takeAttachedInvoices(invoices).length;
  if (invoices.length > MAX_LISTED_INVOICE_COUNT) {
    return 'The oldest are below, and the full list is attached.';
  }
  if (pdfCount === invoices.length) {
    return 'Copies are attached.';
  }
  return pdfCount > 0 && `We have attached ${pdfCount} of them.`;
}

function describeSeveralInvoices(invoices, today) {
  const unlistedInvoices = invoices.slice(MAX_LISTED_INVOICE_COUNT);
  const rows = _.compact([
    ...takeListedInvoices(invoices).map(invoice => ({
      title: invoice.number,
      caption: _.compact([
        invoice.poNumber && `PO number ${invoice.poNumber}`,
        formatDueDate(invoice, today),
      ]).join('\n'),
      value: formatMoney(invoice.balance, invoice.currency),
      link: invoice.paymentUrl && {
        label: 'View and pay',
        url: invoice.paymentUrl,
      },
    })),
    unlistedInvoices.length > 0 && {
      title: `${unlistedInvoices.length} more`,
      caption: 'In the attached list',
      value: formatBalance(unlistedInvoices),
    },
  ]);
  return {
    sentences: [
      `This is a gentle reminder that ${invoices.length} of our invoices are still unpaid.`,
      describeAttachments(invoices),
    ],
    blocks: [{rows}, {facts: listAmountFacts(invoices, 'Total due')}],
  };
}

/** `invoices` are ordered by due date, and each may have a `paymentUrl`. */
export function composeReminderMail({
  organisation,
  client,
  invoices,
  accountUrl,
  message,
  today,
}) {
  const describeInvoices =
    invoices.length === 1 ? describeOneInvoice : describeSeveralInvoices;
  const {sentences, blocks} = describeInvoices(invoices, today);

  return composeBrandedMail({
    organisation,
    subject: formatReminderSubject(invoices, organisation),
    blocks: _.compact([
      `Dear ${client.contactName ?? client.name},`,
      message,
      _.compact(sentences).join(' '),
      ...blocks,
      accountUrl && {label: 'View your account', url: accountUrl},
      formatEnterpriseNote(organisation, client),
      CLOSING,
      {footer: formatFooter(organisation)},
    ]),
  });
}
