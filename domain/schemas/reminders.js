import {z} from 'zod';
import {documentEmailSchema} from './emails.js';
import {allowBlank, booleanField, emailField, idField} from './fields.js';
import {createIntegerField} from './numberFields.js';
import {expectedVersionShape} from './versions.js';

export const reminderQuerySchema = z.object({invoiceId: allowBlank(idField)});

/** Without `to`, the reminder goes to the client's address. */
export const reminderSchema = documentEmailSchema.extend({
  ...reminderQuerySchema.shape,
  to: emailField.optional(),
});

export const reminderTimingSchema = z.object({
  firstAfterDays: createIntegerField(1, 90),
  intervalDays: createIntegerField(3, 90),
  maxCount: createIntegerField(1, 20),
});

export const reminderScheduleChangesSchema = reminderTimingSchema
  .extend({enabled: booleanField, ...expectedVersionShape})
  .partial();

export const reminderExclusionSchema = z.object({isExcluded: booleanField});
