import {assertCanEmail} from '@kaambahi/domain/emails';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  composeDocumentMail,
  composeMessageMail,
} from '../../mail/clientMails.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildComment, lockComment} from '../comments.js';
import {lockDocument} from '../documents/reading.js';
import {requireRecord} from '../records.js';
import {requeueReminder} from '../reminders/queue.js';
import {getPaymentUrl} from './paymentUrl.js';
import {queueMail} from './queue.js';

async function queueDocumentMail(context, document, {to, message}) {
  assertCanEmail(document);
  const paymentUrl = await getPaymentUrl(context, document);
  return queueMail(context, {
    ...composeDocumentMail({document, message, paymentUrl}),
    recipient: to,
    documentIds: [document.id],
  });
}

async function queueMessageMail(context, {to, subject, message}) {
  const organisation = await context.store.organisations.find(context.orgId);
  return queueMail(context, {
    ...composeMessageMail({organisation, subject, message}),
    recipient: to,
  });
}

export async function logEmail(context, {clientId, mail, message}) {
  const comment = buildComment(context, {
    parentType: 'client',
    parentId: clientId,
    kind: 'email_logged',
    body: message ?? '',
    mailId: mail.id,
  });
  await context.store.comments.insert(comment);
  announceChange(context, 'comments', FINANCE_TEAM);
  return context.store.comments.find(context.orgId, comment.id);
}

export async function emailDocument(context, {id, to, message}) {
  const document = await lockDocument(context, id);
  const mail = await queueDocumentMail(context, document, {to, message});
  return logEmail(context, {clientId: document.clientId, mail, message});
}

export async function emailClient(context, {id, to, subject, message}) {
  requireRecord(await context.store.clients.find(context.orgId, id));
  const mail = await queueMessageMail(context, {to, subject, message});
  return logEmail(context, {clientId: id, mail, message});
}

/** Composes a failed e-mail again, so that an invoice's balance is current. */
async function requeueMail(context, {mailId, email, body}, to) {
  const reminder = await context.store.reminders.findByMail(
    context.orgId,
    mailId,
  );
  if (reminder) {
    return requeueReminder(context, reminder, to);
  }
  const fields = {to, subject: email.subject, message: body};
  const document =
    email.document && (await lockDocument(context, email.document.id));
  return document
    ? queueDocumentMail(context, document, fields)
    : queueMessageMail(context, fields);
}

export async function retryEmail(context, {id, to}) {
  const comment = await lockComment(context, id);
  if (comment.email?.status !== 'failed') {
    throw new Refusal('email_not_failed');
  }

  const mail = await requeueMail(context, comment, to ?? comment.email.to);
  await context.store.comments.update({...comment, mailId: mail.id});
  announceChange(context, 'comments', FINANCE_TEAM);
  return context.store.comments.find(context.orgId, id);
}
