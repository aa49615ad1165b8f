import {PUBLIC} from '../server/http/access.js';
import {sendFile} from '../server/http/responses.js';
import {requireRecord} from '../server/operations/records.js';
import {z} from 'zod';
import {LOGINS} from './demo/logins.js';

function embedInlineImages({html, attachments}) {
  return html?.replace(/src="cid:([^"]+)"/g, (attribute, cid) => {
    const {contentType, content} = attachments.find(file => file.cid === cid);
    return `src="data:${contentType};base64,${content.toString('base64')}"`;
  });
}

const presentMessage = message => ({
  ...message,
  html: embedInlineImages(message),
  // Inline images come last, so the others keep their indexes.
  attachments: message.attachments
    .filter(({cid}) => !cid)
    .map(({filename}, index) => ({
      filename,
      url: `/dev/mailbox/${message.id}/${index}`,
    })),
});

function getAttachment({mailer}, {id, index}) {
  const message = mailer.messages.find(candidate => candidate.id === id);
  const {contentType, content} = requireRecord(message?.attachments[index]);
  return {contentType, bytes: content};
}

/** Routes for the panel beside the preview. */
export const PANEL_ROUTES = [
  {
    method: 'get',
    path: '/dev/logins',
    roles: PUBLIC,
    run: () => Object.values(LOGINS),
  },
  {
    method: 'get',
    path: '/dev/mailbox',
    roles: PUBLIC,
    run: ({mailer}) => mailer.messages.map(presentMessage),
  },
  {
    method: 'get',
    path: '/dev/mailbox/:id/:index',
    roles: PUBLIC,
    params: z.object({id: z.string(), index: z.coerce.number()}),
    run: getAttachment,
    send: sendFile,
  },
];
