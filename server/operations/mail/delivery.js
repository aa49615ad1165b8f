import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {getDocumentPdf} from '../documents/pdf.js';

const isRecipientRejected = error =>
  error.command === 'RCPT TO' && error.responseCode >= 500;

async function buildMessage(
  context,
  {senderId, recipient, subject, text, html, documentIds},
) {
  const {store, orgId} = context;
  const organisation = await store.organisations.find(orgId);
  const sender = senderId && (await store.members.find(orgId, senderId));
  const pdfs = await Promise.all(
    documentIds.map(id => getDocumentPdf(context, {id})),
  );
  return {
    to: recipient,
    replyTo: sender?.email ?? organisation.email,
    subject,
    text,
    html,
    attachments: pdfs.map(({name, contentType, bytes}) => ({
      filename: name,
      contentType,
      content: Buffer.from(bytes),
    })),
  };
}

const saveStatus = (context, id, status) =>
  runInTransaction(context, async transaction => {
    await transaction.store.mails.saveStatus(context.orgId, id, status);
    announceChange(transaction, 'comments', FINANCE_TEAM);
  });

/** Sends a queued mail. Throws when the job runner should try again. */
export async function deliverMail(context, {id, isLastAttempt}) {
  const mail = await context.store.mails.find(context.orgId, id);
  if (mail?.status !== 'waiting') {
    return;
  }
  try {
    await context.mailer.sendMail(await buildMessage(context, mail));
  } catch (error) {
    if (isLastAttempt || isRecipientRejected(error)) {
      await saveStatus(context, id, 'failed');
      return;
    }
    // SMTP errors quote addresses, and the runner stores what is thrown.
    throw new Error(
      `Delivery of mail id=${id} failed: ${error.code ?? error.message}`,
    );
  }
  await saveStatus(context, id, 'sent');
}
