import {z} from 'zod';
import {attachmentsField} from './attachments.js';
import {allowBlank, idField, instantField, noteField} from './fields.js';
import {createChangesSchema, requireValidFields} from './parsing.js';

export const commentContentSchema = z
  .object({
    body: allowBlank(noteField, ''),
    attachments: attachmentsField.default([]),
  })
  .refine(({body, attachments}) => body !== '' || attachments.length > 0, {
    path: ['body'],
    error: 'Write something first.',
    ...requireValidFields('body', 'attachments'),
  });

export const commentSchema = commentContentSchema.safeExtend({
  id: idField.optional(),
  parentType: z.enum(['task', 'client'], 'Use task or client.'),
  parentId: idField,
  writtenAt: instantField.optional(),
});

export const commentChangesSchema = createChangesSchema(commentContentSchema);
