import {runInTransaction} from '../context.js';
import {dispatchReminder} from '../reminders/dispatch.js';
import {buildMessage} from './message.js';
import {saveMailStatus} from './status.js';

// A 5xx at AUTH or MAIL FROM is a fault in our settings, so that mail keeps waiting.
const isMailRejected = error =>
  ['RCPT TO', 'DATA'].includes(error.command) && error.responseCode >= 500;

const commitStatus = (context, mail, status) =>
  runInTransaction(context, transaction =>
    saveMailStatus(transaction, mail, status),
  );

async function hasCancelledDocument({store, orgId}, {documentIds}) {
  const documents = await store.documents.listByIds(orgId, documentIds);
  return documents.some(({status}) => status === 'cancelled');
}

async function dispatchMail(context, mail) {
  // The invoice may have been cancelled while its request for payment waited.
  if (await hasCancelledDocument(context, mail)) {
    await commitStatus(context, mail, 'failed');
    return;
  }
  await context.mailer.sendMail(await buildMessage(context, mail));
  await commitStatus(context, mail, 'sent');
}

/** Sends a queued mail. Throws when the job runner should try again. */
export async function deliverMail(jobContext, {id, isLastAttempt}) {
  const {store, orgId} = jobContext;
  const mail = await store.mails.find(orgId, id);
  if (mail?.status !== 'waiting') {
    return;
  }
  const sender =
    mail.senderId && (await store.members.find(orgId, mail.senderId));
  const context = {...jobContext, member: sender};
  const reminder = await store.reminders.findByMail(orgId, id);

  try {
    await (reminder
      ? dispatchReminder(context, reminder)
      : dispatchMail(context, mail));
  } catch (error) {
    if (isLastAttempt || isMailRejected(error)) {
      await commitStatus(context, mail, 'failed');
      return;
    }
    // SMTP errors quote addresses, and the runner stores what is thrown.
    throw new Error(
      `Delivery of mail id=${id} failed: ${error.code ?? error.message}`,
    );
  }
}
