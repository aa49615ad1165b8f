import {assertFilesFitMail, listDefaultCc} from '@kaambahi/domain/emails';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildComment, getComment} from '../comments.js';
import {lockDocument} from '../documents/reading.js';
import {getReceipt} from '../ledger/reading.js';
import {attachUploads} from '../media.js';
import {createId, requireRecord} from '../records.js';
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

/**
 * Queues a mail of `kind` to `client` and returns its entry in their thread, which owns the
 * attached files. `email` is a parsed `documentEmailSchema`, and `type` selects the default `cc`.
 */
export async function sendClientEmail(
  context,
  {client, kind, type = kind, params},
  email,
) {
  const {
    id = createId(),
    to,
    cc = listDefaultCc(client, type),
    subject,
    message,
  } = email;
  const owner = {ownerType: 'comments', ownerId: id};
  const attachments = await attachUploads(context, owner, email.attachments);
  assertFilesFitMail(attachments);
  const mail = await queueMail(context, {
    kind,
    recipient: to,
    cc,
    params: {...params, subject, message, attachments},
  });
  return logEmail(context, {id, clientId: client.id, mail, message});
}

const requireClient = async ({store, orgId}, id) =>
  requireRecord(await store.clients.find(orgId, id));

export async function emailDocument(context, {documentId, proforma, ...email}) {
  const {clientId, type} = await lockDocument(context, documentId);
  const client = await requireClient(context, clientId);
  const params = {documentId, proforma};
  return sendClientEmail(
    context,
    {client, kind: 'document', type, params},
    email,
  );
}

export async function emailReceipt(context, {receiptId, refundId, ...email}) {
  const {clientId} = await getReceipt(context, {id: receiptId});
  const client = await requireClient(context, clientId);
  const params = {receiptId, refundId};
  return sendClientEmail(context, {client, kind: 'receipt', params}, email);
}

export async function emailClient(context, {clientId, ...email}) {
  const client = await requireClient(context, clientId);
  return sendClientEmail(context, {client, kind: 'message'}, email);
}

export async function retryEmail(context, {id, to, cc}) {
  const {mailId, email} = await getComment(context, {id});
  if (!email) {
    throw new Refusal('email_not_failed');
  }
  await retryMail(context, {id: mailId, to, cc});
  return getComment(context, {id});
}
