import _ from 'lodash';
import {assertNotImported, isDraft} from './documents/status.js';
import {MAX_MAILED_BYTES, MEGABYTE} from './limits.js';
import {formatMoney} from './money.js';
import {getReceiptTitle, getTypeTitle} from './print/titles.js';
import {Refusal} from './refusals/index.js';

/** A client is only mailed a frozen document that still stands and has a PDF. */
export const canEmailDocument = document =>
  !isDraft(document) && document.status !== 'cancelled' && !document.isImported;

export function assertCanEmail(document) {
  assertNotImported(document);
  if (!canEmailDocument(document)) {
    throw new Refusal(
      isDraft(document) ? 'email_requires_number' : 'invoice_cancelled',
      {number: document.number},
    );
  }
}

/** The client's further addresses are their accounts team's, which has no use for a proposal or a message. */
export const listDefaultCc = (client, mailType) =>
  ['quote', 'message'].includes(mailType) ? [] : client.ccEmails;

export const formatDocumentSubject = (document, seller) =>
  `${getTypeTitle(document)} ${document.number} from ${seller.name}`;

/** With `refund`, the mail is about that refund's voucher. */
export function formatReceiptSubject({receipt, refund}, seller) {
  const {voucherNumber, amount, currency} = refund ?? receipt;
  const reference = voucherNumber ?? `for ${formatMoney(amount, currency)}`;
  return `${getReceiptTitle(receipt, refund)} ${reference} from ${seller.name}`;
}

export function assertFilesFitMail(files) {
  if (_.sumBy(files, 'size') > MAX_MAILED_BYTES) {
    throw new Refusal('email_files_too_large', {
      megabytes: MAX_MAILED_BYTES / MEGABYTE,
    });
  }
}

// These lie in our own server, settings or quota, so the same mail can go later.
const TEMPORARY_FAILURE_REASONS = [
  'connection_failed',
  'settings_refused',
  'quota_exceeded',
  'deferred',
  'internal_error',
];

export const FAILURE_REASONS = [
  ...TEMPORARY_FAILURE_REASONS,
  'recipient_refused',
  'message_refused',
  'message_too_large',
  'interrupted',
  'outdated',
  'unknown',
];

export const isTemporaryFailure = reason =>
  TEMPORARY_FAILURE_REASONS.includes(reason);

/** A mail that waits for another attempt after a failed one. */
export const isDelayed = ({status, failureReason}) =>
  status === 'waiting' && Boolean(failureReason);

/** A member can retry or withdraw an undelivered mail. */
export const isUndelivered = mail =>
  mail.status === 'failed' || isDelayed(mail);

/** A held mail waits for its document's IRN. */
export const isHeld = ({status}) => status === 'held';

export const canWithdraw = mail => isUndelivered(mail) || isHeld(mail);
