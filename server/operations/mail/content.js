import _ from 'lodash';
import {MAIL_KINDS} from './kinds/index.js';

/** Composes a mail of `kind`, with any `subject` and `attachments` that its sender put in `params`. */
export async function composeContent(context, kind, params) {
  const {
    subject,
    mediaUrls = [],
    ...content
  } = await MAIL_KINDS[kind].compose(context, params);
  return {
    documentIds: [],
    ...content,
    subject: params.subject ?? subject,
    mediaUrls: [..._.map(params.attachments, 'url'), ...mediaUrls],
  };
}
