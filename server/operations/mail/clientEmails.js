import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildComment, getComment} from '../comments.js';
import {lockDocument} from '../documents/reading.js';
import {getReceipt} from '../ledger/reading.js';
import {requireRecord} from '../records.js';
import {queueMail} from './queue.js';
import {retryMail} from './undelivered.js';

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
  const {clientId} = await lockDocument(context, id);
  const mail = await queueMail(context, {
    kind: 'document',
    recipient: to,
    params: {documentId: id, message},
  });
  return logEmail(context, {clientId, mail, message});
}

export async function emailReceipt(context, {id, refundId, to, message}) {
  const {clientId} = await getReceipt(context, {id});
  const mail = await queueMail(context, {
    kind: 'receipt',
    recipient: to,
    params: {receiptId: id, refundId, message},
  });
  return logEmail(context, {clientId, mail, message});
}

export async function emailClient(context, {id, to, subject, message}) {
  requireRecord(await context.store.clients.find(context.orgId, id));
  const mail = await queueMail(context, {
    kind: 'message',
    recipient: to,
    params: {subject, message},
  });
  return logEmail(context, {clientId: id, mail, message});
}

export async function retryEmail(context, {id, to}) {
  const {mailId, email} = await getComment(context, {id});
  if (!email) {
    throw new Refusal('email_not_failed');
  }
  await retryMail(context, {id: mailId, to});
  return getComment(context, {id});
}
