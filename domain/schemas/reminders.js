import {z} from 'zod';
import {
  allowBlank,
  booleanField,
  emailField,
  idField,
  noteField,
} from './fields.js';
import {createIntegerField} from './numberFields.js';

export const reminderQuerySchema = z.object({invoiceId: allowBlank(idField)});

/** Without `to`, the reminder goes to the client's address. */
export const reminderSchema = reminderQuerySchema.extend({
  to: emailField.optional(),
  message: allowBlank(noteField),
});

export const reminderTimingSchema = z.object({
  firstAfterDays: createIntegerField(1, 90),
  intervalDays: createIntegerField(3, 90),
  maxCount: createIntegerField(1, 20),
});

export const reminderScheduleChangesSchema = reminderTimingSchema
  .extend({enabled: booleanField})
  .partial();

export const reminderExclusionSchema = z.object({isExcluded: booleanField});
