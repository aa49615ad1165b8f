import {z} from 'zod';
import {MINUTES_PER_DAY, parseDuration} from '../time/durations.js';
import {
  allowBlank,
  booleanField,
  createIdField,
  dateField,
  idField,
  instantField,
  noteField,
} from './fields.js';
import {createIntegerField} from './numberFields.js';
import {createChangesSchema} from './parsing.js';

const minutesField = createIntegerField(1, MINUTES_PER_DAY);

/** Parses typed text into minutes. A bare number is hours. */
export const createDurationField = (maxMinutes, maxMessage) =>
  z
    .string()
    .transform(parseDuration)
    .pipe(
      z
        .number('Enter a duration like 1:30, 1.5 or 90m.')
        .min(1, 'Enter at least 1 minute.')
        .max(maxMinutes, maxMessage),
    );

/** Parses the text of a timesheet cell into minutes. Zero clears the cell. */
export const cellDurationField = z
  .string()
  .transform(parseDuration)
  .pipe(
    z
      .number('Enter hours like 8, 1.5 or 1:30.')
      .max(
        MINUTES_PER_DAY,
        'A day holds at most 24 hours. For 45 minutes, type 0:45.',
      ),
  );

export const activitySchema = z.object({
  projectId: createIdField('Choose a project.'),
  taskId: allowBlank(idField),
  note: allowBlank(noteField),
  billable: booleanField.default(true),
});

export const timeEntryFormSchema = activitySchema.extend({
  date: dateField,
  minutes: createDurationField(
    MINUTES_PER_DAY,
    'An entry holds at most 24 hours. For minutes, add m, as in 45m.',
  ),
});

/** A finished entry has `date` and `minutes`. A timer has `timerStartedAt` instead. */
export const timeEntrySchema = activitySchema
  .extend({
    id: idField.optional(),
    date: allowBlank(dateField),
    minutes: allowBlank(minutesField),
    timerStartedAt: allowBlank(instantField),
  })
  .refine(entry => entry.date || entry.timerStartedAt, {
    path: ['date'],
    error: 'Choose a date.',
  })
  .refine(
    entry => (entry.minutes === null) !== (entry.timerStartedAt === null),
    {path: ['minutes'], error: 'Send either minutes or timerStartedAt.'},
  );

export const timeEntryChangesSchema = createChangesSchema(
  activitySchema.extend({date: dateField, minutes: minutesField}),
);

/** `timerStartedAt` lets a late stop correct a timer that was stopped automatically. */
export const timerStopSchema = z.object({
  stoppedAt: instantField.optional(),
  timerStartedAt: instantField.optional(),
});
