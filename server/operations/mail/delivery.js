import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {getDocumentPdf} from '../documents/pdf.js';
import {recordHistory} from '../history.js';

const HISTORY_ACTIONS = {sent: 'emailed', failed: 'email_failed'};

// A 5xx at AUTH or MAIL FROM is a fault in our settings, so that mail keeps waiting.
const isMailRejected = error =>
  ['RCPT TO', 'DATA'].includes(error.command) && error.responseCode >= 500;

async function buildMessage(
  context,
  {recipient, subject, text, html, documentIds},
) {
  const {store, orgId, member: sender} = context;
  const organisation = await store.organisations.find(orgId);
  const pdfs = await Promise.all(
    documentIds.map(id => getDocumentPdf(context, {id})),
  );
  return {
    to: recipient,
    replyTo: sender?.email ?? organisation.email,
    // Mail readers would decode `=?` as the start of an RFC 2047 encoded word.
    subject: subject.replaceAll('=?', '= ?'),
    text,
    html,
    attachments: pdfs.map(({name, contentType, bytes}) => ({
      filename: name,
      contentType,
      content: Buffer.from(bytes),
    })),
  };
}

const saveStatus = (context, {id, documentIds}, status) =>
  runInTransaction(context, async transaction => {
    await transaction.store.mails.saveStatus(context.orgId, id, status);
    announceChange(transaction, 'comments', FINANCE_TEAM);
    for (const documentId of documentIds) {
      await recordHistory(transaction, documentId, HISTORY_ACTIONS[status]);
      announceChange(transaction, 'documents', FINANCE_TEAM);
    }
  });

async function hasCancelledDocument({store, orgId}, {documentIds}) {
  const documents = await store.documents.listByIds(orgId, documentIds);
  return documents.some(({status}) => status === 'cancelled');
}

/** Sends a queued mail. Throws when the job runner should try again. */
export async function deliverMail(jobContext, {id, isLastAttempt}) {
  const {store, mailer, orgId} = jobContext;
  const mail = await store.mails.find(orgId, id);
  if (mail?.status !== 'waiting') {
    return;
  }
  const sender =
    mail.senderId && (await store.members.find(orgId, mail.senderId));
  const context = {...jobContext, member: sender};
  // The invoice may have been cancelled while its request for payment waited.
  if (await hasCancelledDocument(context, mail)) {
    await saveStatus(context, mail, 'failed');
    return;
  }

  try {
    await mailer.sendMail(await buildMessage(context, mail));
  } catch (error) {
    if (isLastAttempt || isMailRejected(error)) {
      await saveStatus(context, mail, 'failed');
      return;
    }
    // SMTP errors quote addresses, and the runner stores what is thrown.
    throw new Error(
      `Delivery of mail id=${id} failed: ${error.code ?? error.message}`,
    );
  }
  await saveStatus(context, mail, 'sent');
}
