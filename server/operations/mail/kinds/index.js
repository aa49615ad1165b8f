import _ from 'lodash';
import {recordDocumentHistory} from '../history.js';
import {packKind} from './accounting.js';
import {documentKind, messageKind, receiptKind} from './clients.js';
import {DELETION_KINDS} from './deletion.js';
import {digestKind} from './digest.js';
import {invitationKind, paymentDetailsKind, testKind} from './organisation.js';
import {reminderKind} from './reminders.js';
import {weekReminderKind} from './time.js';

const DEFAULTS = {
  // A kind that is queued by the hundred uses `bulk_mail`, so that no other mail waits behind it.
  queueName: 'mail',
  // Mail to a client is open to managers, and a retry may change its address.
  isToClient: false,
  // Otherwise only admins see a mail to a member.
  isOpenToManagers: false,
  // Whether a temporary failure is attempted again without a member's retry.
  isRetried: true,
  // Whether an attempt with no outcome fails the mail, instead of being repeated.
  isSentAtMostOnce: false,
  // Compares the params of two mails to one member. A new mail withdraws its undelivered copies.
  isCopy: _.isEqual,
  // Returns the params for an attempt. A Refusal withdraws the mail as no longer needed.
  refreshParams: (context, mail) => mail.params,
  recordSent: (context, mail) =>
    recordDocumentHistory(context, mail.documentIds, 'emailed'),
};

/**
 * Every kind of queued mail. `compose(context, params)` runs in a transaction,
 * when the mail is queued and at each attempt, and returns `{subject, text,
 * html, documentIds?, receiptPdfs?, files?}`. At an attempt, its Refusal fails the mail.
 * With `isHeld` in its result, the mail waits for `releaseHeldMails`.
 * `params` and the subject are stored, so they must hold no member's name.
 */
export const MAIL_KINDS = _.mapValues(
  {
    document: documentKind,
    receipt: receiptKind,
    message: messageKind,
    reminder: reminderKind,
    invitation: invitationKind,
    payment_details_alert: paymentDetailsKind,
    test: testKind,
    week_reminder: weekReminderKind,
    digest: digestKind,
    pack: packKind,
    ...DELETION_KINDS,
  },
  kind => ({...DEFAULTS, ...kind}),
);
