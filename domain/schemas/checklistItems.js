import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits.js';
import {
  booleanField,
  createIdField,
  createTextField,
  idField,
} from './fields.js';
import {createChangesSchema} from './parsing.js';
import {taskSchema} from './tasks.js';

export const checklistItemSchema = z.object({
  id: idField.optional(),
  taskId: createIdField('Choose a task.'),
  title: createTextField(MAX_NAME_LENGTH, 'Say what is to be done.'),
  done: booleanField.default(false),
  order: taskSchema.shape.order,
});

export const checklistItemChangesSchema = createChangesSchema(
  checklistItemSchema,
  ['taskId'],
);
