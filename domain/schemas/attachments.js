import _ from 'lodash';
import {z} from 'zod';
import {MAX_ATTACHMENT_COUNT} from '../limits.js';
import {mediaUrlField, shortTextField} from './fields.js';
import {createListField} from './parsing.js';

// A response of POST /media. The server reads only `url`; the rest lets a phone show an unsent record.
const attachmentSchema = z.object({
  url: mediaUrlField,
  name: shortTextField.optional(),
  contentType: shortTextField.optional(),
  size: z.int('Use a whole number.').optional(),
});

export const attachmentsField = z
  .array(z.unknown(), 'Send a list.')
  .refine(
    attachments => _.every(attachments, 'url'),
    'Wait until every file is uploaded, or remove it.',
  )
  .pipe(
    createListField(attachmentSchema, {
      max: MAX_ATTACHMENT_COUNT,
      maxMessage: `Attach at most ${MAX_ATTACHMENT_COUNT} files.`,
    }),
  );
