import {LOGO_CONTENT_ID} from '../../mail/layout.js';
import {getDocumentPdf} from '../documents/pdf.js';
import {getReceiptPdf} from '../ledger/pdf.js';
import {findMediaByUrl} from '../media.js';

const toAttachment = ({name, contentType, bytes}) => ({
  filename: name,
  contentType,
  content: Buffer.from(bytes),
});

async function listInlineImages(context, logoUrl) {
  if (!logoUrl) {
    return [];
  }
  const logo = await findMediaByUrl(context, logoUrl);
  return [{...toAttachment(logo), cid: LOGO_CONTENT_ID}];
}

/** Builds the mailer's message from a composed mail. `files` and the stored `mediaUrls` are attached after the documents' PDFs. */
export async function buildMessage(
  context,
  {
    recipient,
    cc,
    subject,
    text,
    html,
    logoUrl,
    documentIds = [],
    proforma,
    receiptPdfs = [],
    files = [],
    mediaUrls = [],
  },
) {
  const {store, orgId, member: sender} = context;
  const organisation = await store.organisations.find(orgId);
  // One at a time, so that a mail takes one slot of a worker's queue.
  const pdfs = [];
  for (const id of documentIds) {
    pdfs.push(await getDocumentPdf(context, {id, proforma}));
  }
  for (const ids of receiptPdfs) {
    pdfs.push(await getReceiptPdf(context, ids));
  }
  const storedFiles = [];
  for (const url of mediaUrls) {
    storedFiles.push(await findMediaByUrl(context, url));
  }
  return {
    to: recipient,
    cc,
    replyTo: sender?.email ?? organisation.email,
    // Mail readers would decode `=?` as the start of an RFC 2047 encoded word.
    subject: subject.replaceAll('=?', '= ?'),
    text,
    html,
    attachments: [
      ...[...pdfs, ...files, ...storedFiles].map(toAttachment),
      ...(await listInlineImages(context, logoUrl)),
    ],
  };
}
