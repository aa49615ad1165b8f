import {getDocumentPdf} from '../documents/pdf.js';

/** Builds the mailer's message from a stored mail. `extraFiles` are attached after its PDFs. */
export async function buildMessage(
  context,
  {recipient, subject, text, html, documentIds},
  extraFiles = [],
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
    attachments: [...pdfs, ...extraFiles].map(({name, contentType, bytes}) => ({
      filename: name,
      contentType,
      content: Buffer.from(bytes),
    })),
  };
}
