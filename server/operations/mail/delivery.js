import {isTemporaryFailure} from '@kaambahi/domain/emails';
import {isBusinessRefusal} from '@kaambahi/domain/refusals/index';
import {formatFailure, toSmtpFailure} from '../../mail/smtpErrors.js';
import {runInTransaction} from '../context.js';
import {composeContent} from './content.js';
import {MAIL_KINDS} from './kinds/index.js';
import {buildMessage} from './message.js';
import {splitRefusedRecipients} from './refusedRecipients.js';
import {
  markDelayed,
  markFailed,
  markHeld,
  markSent,
  markWithdrawn,
  NO_FAILURE,
} from './status.js';

/** False once the mail has an outcome, or a retry has given it another job. */
const isWaitingForJob = (mail, job) =>
  mail?.status === 'waiting' && mail.requeueCount === job.requeueCount;

/** Returns null if the mail is no longer needed. */
async function findCurrentParams(context, mail) {
  try {
    return await MAIL_KINDS[mail.kind].refreshParams(context, mail);
  } catch (error) {
    if (isBusinessRefusal(error)) {
      return null;
    }
    throw error;
  }
}

/** Composes the job's mail and marks it dispatched. Returns its content, or null when it must not be sent. */
async function claimMail(context, job) {
  const {store, orgId, now} = context;
  const mail = await store.mails.lock(orgId, job.id);
  if (!isWaitingForJob(mail, job)) {
    return null;
  }
  if (MAIL_KINDS[mail.kind].isSentAtMostOnce && mail.dispatchedAt) {
    await markFailed(context, mail, {reason: 'interrupted'});
    return null;
  }
  const params = await findCurrentParams(context, mail);
  if (!params) {
    await markWithdrawn(context, {...mail, ...NO_FAILURE});
    return null;
  }

  const content = await composeContent(context, mail.kind, params);
  if (content.isHeld) {
    await markHeld(context, mail);
    return null;
  }
  const {subject, documentIds} = content;
  await store.mails.update({
    ...mail,
    params,
    subject,
    documentIds,
    dispatchedAt: now,
  });
  return {...content, recipient: mail.recipient, cc: mail.cc};
}

// nodemailer resolves if the server accepts any one recipient.
const sendMessage = ({mailer}, message) =>
  mailer.sendMail(message).then(
    info => ({isSent: true, refusedAddresses: info?.rejected ?? []}),
    error => ({failure: toSmtpFailure(error)}),
  );

/** Returns `{isSent: true, refusedAddresses}`, `{failure}`, or `{}` when nothing is left to send. */
async function attemptDelivery(context, job) {
  try {
    const content = await runInTransaction(context, transaction =>
      claimMail(transaction, job),
    );
    return content
      ? await sendMessage(context, await buildMessage(context, content))
      : {};
  } catch (error) {
    if (isBusinessRefusal(error)) {
      return {failure: {reason: 'outdated', detail: error.detail}};
    }
    context.logger.error(
      {stack: (error.cause ?? error).stack},
      `Composing mail id=${job.id} failed`,
    );
    return {failure: {reason: 'internal_error'}};
  }
}

/** Returns whether the job must run again. */
async function saveFailure(context, job, failure) {
  const mail = await context.store.mails.lock(context.orgId, job.id);
  if (!isWaitingForJob(mail, job)) {
    return false;
  }
  const isRetried =
    isTemporaryFailure(failure.reason) &&
    MAIL_KINDS[mail.kind].isRetried &&
    !job.isLastAttempt;
  if (isRetried) {
    await markDelayed(context, mail, failure);
  } else {
    await markFailed(context, mail, failure);
  }
  return isRetried;
}

async function saveSuccess(context, job, refusedAddresses) {
  const mail = await context.store.mails.lock(context.orgId, job.id);
  // Its recipient may have been erased meanwhile.
  if (!mail) {
    return;
  }
  await markSent(
    context,
    await splitRefusedRecipients(context, mail, refusedAddresses),
  );
  // Those in `cc` may be the sender's own colleagues.
  if (!refusedAddresses.includes(mail.recipient)) {
    await MAIL_KINDS[mail.kind].recordSent(context, mail);
  }
}

/** Sends a queued mail. Throws when the job runner should try again. */
export async function deliverMail(
  jobContext,
  {id, requeueCount = 0, isLastAttempt},
) {
  const {store, orgId, logger} = jobContext;
  const job = {id, requeueCount, isLastAttempt};
  const senderId = (await store.mails.find(orgId, id))?.senderId;
  const sender = senderId ? await store.members.find(orgId, senderId) : null;
  const context = {...jobContext, member: sender};

  const {isSent, refusedAddresses, failure} = await attemptDelivery(
    context,
    job,
  );
  if (isSent) {
    await runInTransaction(context, transaction =>
      saveSuccess(transaction, job, refusedAddresses),
    );
  } else if (failure) {
    logger.warn(`Mail id=${id} was not sent: ${formatFailure(failure)}`);
    const isRetried = await runInTransaction(context, transaction =>
      saveFailure(transaction, job, failure),
    );
    if (isRetried) {
      throw new Error(`Mail id=${id} is delayed: reason=${failure.reason}`);
    }
  }
}
