import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildComment, getComment} from '../comments.js';
import {lockDocument} from '../documents/reading.js';
import {getReceipt} from '../ledger/reading.js';
import {requireRecord} from '../records.js';
import {queueMail} from './queue.js';
import {retryMail} from './undelivered.js';

export async function logEmail(context, {id, clientId, mail, message}) {
  const comment = buildComment(context, {
    id,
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

export async function emailDocument(
  context,
  {documentId, id, to, message, proforma},
) {
  const {clientId} = await lockDocument(context, documentId);
  const mail = await queueMail(context, {
    kind: 'document',
    recipient: to,
    params: {documentId, message, proforma},
  });
  return logEmail(context, {id, clientId, mail, message});
}

export async function emailReceipt(
  context,
  {receiptId, id, refundId, to, message},
) {
  const {clientId} = await getReceipt(context, {id: receiptId});
  const mail = await queueMail(context, {
    kind: 'receipt',
    recipient: to,
    params: {receiptId, refundId, message},
  });
  return logEmail(context, {id, clientId, mail, message});
}

export async function emailClient(
  context,
  {clientId, id, to, subject, message},
) {
  requireRecord(await context.store.clients.find(context.orgId, clientId));
  const mail = await queueMail(context, {
    kind: 'message',
    recipient: to,
    params: {subject, message},
  });
  return logEmail(context, {id, clientId, mail, message});
}

export async function retryEmail(context, {id, to}) {
  const {mailId, email} = await getComment(context, {id});
  if (!email) {
    throw new Refusal('email_not_failed');
  }
  await retryMail(context, {id: mailId, to});
  return getComment(context, {id});
}
