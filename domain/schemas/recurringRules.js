import {z} from 'zod';
import {calculateRunDate, FREQUENCIES} from '../recurring/schedule.js';
import {chargesShape, discountCheck} from './documents.js';
import {
  allowBlank,
  booleanField,
  createIdField,
  dateField,
  idField,
  poNumberField,
} from './fields.js';
import {createIntegerField} from './numberFields.js';
import {createChangesSchema, requireValidFields} from './parsing.js';
import {expectedVersionShape} from './versions.js';

const MAX_RUN_COUNT = 1000;

/** The part of a rule's template that can be edited. */
export const templateSchema = z
  .object({...chargesShape, poNumber: allowBlank(poNumberField)})
  .check(discountCheck);

const templateChangesField = createChangesSchema(templateSchema).optional();

export const ruleSettingsSchema = z
  .object({
    frequency: z.enum(FREQUENCIES, 'Choose how often to bill.'),
    startDate: dateField,
    anchorDay: allowBlank(createIntegerField(1, 31)),
    endDate: allowBlank(dateField),
    remainingCount: allowBlank(createIntegerField(1, MAX_RUN_COUNT)),
    autoIssue: booleanField.default(false),
    autoEmail: booleanField.default(false),
    active: booleanField.default(true),
  })
  .refine(({autoIssue, autoEmail}) => autoIssue || !autoEmail, {
    path: ['autoEmail'],
    error: 'Only an invoice that is issued automatically can be e-mailed too.',
    ...requireValidFields('autoIssue', 'autoEmail'),
  })
  .refine(({startDate, endDate}) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
    ...requireValidFields('startDate', 'endDate'),
  })
  .refine(
    ({startDate, anchorDay}) =>
      anchorDay === null ||
      calculateRunDate({frequency: 'monthly', startDate, anchorDay}, 0) ===
        startDate,
    {
      path: ['anchorDay'],
      error: 'The start date must fall on this day of the month.',
      ...requireValidFields('startDate', 'anchorDay'),
    },
  );

export const ruleSchema = ruleSettingsSchema.safeExtend({
  id: idField.optional(),
  templateDocId: createIdField('Choose an invoice to repeat.'),
  template: templateChangesField,
});

export const ruleChangesSchema = createChangesSchema(ruleSettingsSchema).extend(
  {
    template: templateChangesField,
    continueFrom: dateField.nullish(),
    ...expectedVersionShape,
  },
);

/** Parses the setup form, where `ending` selects the limit that applies. */
export const ruleFormSchema = z
  .discriminatedUnion('ending', [
    z.looseObject({ending: z.literal('never')}),
    z.looseObject({ending: z.literal('date'), endDate: dateField}),
    z.looseObject({
      ending: z.literal('count'),
      remainingCount: createIntegerField(1, MAX_RUN_COUNT),
    }),
  ])
  .transform(({ending, endDate, remainingCount, ...values}) => ({
    ...values,
    autoEmail: values.autoIssue && values.autoEmail,
    endDate: ending === 'date' ? endDate : null,
    remainingCount: ending === 'count' ? remainingCount : null,
  }))
  .pipe(ruleSettingsSchema);
