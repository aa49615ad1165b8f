import {formatDate} from '@kaambahi/domain/dateFormats';
import {OUTCOME_LABELS} from '@kaambahi/domain/documents/status';
import {
  formatDocumentSubject,
  formatReceiptSubject,
} from '@kaambahi/domain/emails';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {formatPhone} from '@kaambahi/domain/phone';
import {getReceiptTitle, getTypeTitle} from '@kaambahi/domain/print/titles';
import _ from 'lodash';
import {composeBrandedMail} from './layout.js';

export const formatFooter = ({name, address, phone}) =>
  _.compact([name, address, phone && formatPhone(phone)]).join('\n');

function listDocumentFacts(document) {
  const {type, number, date, dueDate, validUntil, total, balance, currency} =
    document;
  return _.compact([
    [getTypeTitle(document), number],
    document.poNumber && ['PO number', document.poNumber],
    document.title && ['For', document.title],
    ['Date', formatDate(date)],
    validUntil && ['Valid until', formatDate(validUntil)],
    isPositive(balance) && ['Due by', formatDate(dueDate)],
    ['Total', formatMoney(total, currency)],
    type === 'invoice' &&
      !document.isProforma &&
      balance !== total && ['Balance due', formatMoney(balance, currency)],
    document.outcome && ['Status', OUTCOME_LABELS[document.outcome]],
  ]);
}

function formatBillsNote({mailed, omitted}) {
  if (omitted.length > 0) {
    return `The bills for the expenses are too large for one e-mail, which leaves out ${omitted.length} of ${mailed.length + omitted.length}. Reply if you need the rest.`;
  }
  return mailed.length > 0 ? 'The bills for the expenses are attached.' : null;
}

/** A `message` replaces the default greeting. */
export function composeDocumentMail({
  organisation,
  document,
  message,
  paymentUrl,
  quoteUrl,
  bills,
}) {
  const {seller, buyer} = document;
  const title = getTypeTitle(document);
  const greeting = `Dear ${buyer.contactName ?? buyer.name},\n\nOur ${title.toLowerCase()} is attached. If you have a question about it, reply to this e-mail.`;

  return composeBrandedMail({
    organisation,
    subject: formatDocumentSubject(document, seller),
    blocks: _.compact([
      message || greeting,
      {facts: listDocumentFacts(document)},
      formatBillsNote(bills),
      paymentUrl && {label: 'View and pay', url: paymentUrl},
      quoteUrl && {label: 'View and accept', url: quoteUrl},
      {footer: formatFooter(seller)},
    ]),
  });
}

/** With `refund`, the mail is about that refund's voucher. */
export function composeReceiptMail({
  organisation,
  receipt,
  refund,
  seller,
  buyer,
  message,
}) {
  const {voucherNumber, amount, currency, date, reference} = refund ?? receipt;
  const title = getReceiptTitle(receipt, refund);
  const opening = refund
    ? 'We have refunded your advance.'
    : 'Thank you for your payment.';
  const greeting = `Dear ${buyer.contactName ?? buyer.name},\n\n${opening} Our ${title.toLowerCase()} is attached.`;
  return composeBrandedMail({
    organisation,
    subject: formatReceiptSubject({receipt, refund}, seller),
    blocks: [
      message || greeting,
      {
        facts: _.compact([
          voucherNumber && [title, voucherNumber],
          ['Date', formatDate(date)],
          reference && ['Reference', reference],
          [refund ? 'Refunded' : 'Received', formatMoney(amount, currency)],
        ]),
      },
      {footer: formatFooter(seller)},
    ],
  });
}

export const composeMessageMail = ({organisation, subject, message}) =>
  composeBrandedMail({
    organisation,
    subject,
    blocks: [message, {footer: formatFooter(organisation)}],
  });
