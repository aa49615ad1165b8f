import {z} from 'zod';
import {MAX_NOTE_LENGTH} from '../limits.js';
import {createTextField, idField, instantField} from './fields.js';

export const commentSchema = z.object({
  id: idField.optional(),
  parentType: z.enum(['task', 'client'], 'Use task or client.'),
  parentId: idField,
  body: createTextField(MAX_NOTE_LENGTH, 'Write something first.'),
  writtenAt: instantField.optional(),
});

export const commentChangesSchema = commentSchema.pick({body: true});
