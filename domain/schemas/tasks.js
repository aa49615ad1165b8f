import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits.js';
import {MAX_ORDER} from '../projects/order.js';
import {TASK_PRIORITIES, TASK_STATUSES} from '../projects/status.js';
import {
  allowBlank,
  createIdField,
  createTextField,
  dateField,
  idField,
  instantField,
  noteField,
} from './fields.js';
import {createChangesSchema} from './parsing.js';

const ORDER_MESSAGE = `Use a number from -${MAX_ORDER} to ${MAX_ORDER}.`;

export const taskSchema = z.object({
  id: idField.optional(),
  projectId: createIdField('Choose a project.'),
  title: createTextField(MAX_NAME_LENGTH, 'Enter a title.'),
  description: allowBlank(noteField, ''),
  assigneeId: allowBlank(createIdField('Choose a member.')),
  status: z.enum(TASK_STATUSES, 'Choose a status.').default('todo'),
  priority: z.enum(TASK_PRIORITIES, 'Choose a priority.').default('normal'),
  dueDate: allowBlank(dateField),
  completedAt: allowBlank(instantField),
  order: z
    .number(ORDER_MESSAGE)
    .min(-MAX_ORDER, ORDER_MESSAGE)
    .max(MAX_ORDER, ORDER_MESSAGE)
    .optional(),
});

// A task stays in its project, because its time entries are recorded against both.
export const taskChangesSchema = createChangesSchema(taskSchema, ['projectId']);
