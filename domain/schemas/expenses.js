import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits.js';
import {attachmentsField} from './attachments.js';
import {
  booleanField,
  createIdField,
  createTextField,
  dateField,
  idField,
  reasonField,
} from './fields.js';
import {positiveAmountField} from './numberFields.js';
import {createChangesSchema} from './parsing.js';
import {expectedVersionShape} from './versions.js';

/** `amount` is in rupees. */
export const expenseSchema = z.object({
  id: idField.optional(),
  projectId: createIdField('Choose a project.'),
  date: dateField,
  amount: positiveAmountField,
  description: createTextField(MAX_NAME_LENGTH, 'Say what it was for.'),
  billable: booleanField.default(false),
  attachments: attachmentsField.default([]),
});

export const expenseChangesSchema = createChangesSchema(expenseSchema, [
  'projectId',
]).extend(expectedVersionShape);

export const expenseApprovalSchema = z.object(expectedVersionShape);

export const expenseRejectionSchema = expenseApprovalSchema.extend({
  reason: reasonField,
});
