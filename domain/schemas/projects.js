import _ from 'lodash';
import {z} from 'zod';
import {isPositive} from '../money.js';
import {BILLING_TYPES, isRetainer} from '../projects/billingTypes.js';
import {PROJECT_STATUSES} from '../projects/status.js';
import {
  allowBlank,
  createIdField,
  dateField,
  idField,
  nameField,
  poNumberField,
} from './fields.js';
import {amountField, createDecimalField} from './numberFields.js';
import {
  createChangesSchema,
  createListField,
  requireValidFields,
} from './parsing.js';
import {expectedVersionShape} from './versions.js';

const MAX_MEMBER_COUNT = 200;

const createHoursField = rangeMessage =>
  createDecimalField({
    scale: 2,
    max: 1000000,
    formatMessage: 'Enter hours like 120 or 37.5.',
    rangeMessage,
  }).transform(decimal => decimal.toFixed());

const budgetHoursField = createHoursField(
  'A budget can be at most 10,00,000 hours.',
).refine(isPositive, 'Enter hours above zero, or leave this empty.');

export const billingTypeField = z.enum(
  BILLING_TYPES,
  'Choose hourly, fixed, retainer or none.',
);

export const includedHoursField = createHoursField(
  'A retainer can include at most 10,00,000 hours.',
);

const includedHoursCheck = z.refine(
  project => !isRetainer(project) || project.includedHours !== null,
  {
    path: ['includedHours'],
    error: 'Enter the hours that the fee includes each month.',
    ...requireValidFields('billingType', 'includedHours'),
  },
);

export const memberIdsField = createListField(
  createIdField('Choose a member.'),
  {
    max: MAX_MEMBER_COUNT,
    maxMessage: `Choose at most ${MAX_MEMBER_COUNT} members.`,
  },
).transform(ids => _.uniq(ids));

/** Rates by member id. A blank rate is dropped, so that the project's applies. */
const memberRatesField = z
  .record(idField, allowBlank(amountField), 'Send rates by member id.')
  .transform(rates => _.omitBy(rates, _.isNull));

export const projectRatesSchema = z.object({
  hourlyRate: allowBlank(amountField),
  memberRates: memberRatesField.default({}),
});

export const projectSchema = z
  .object({
    id: idField.optional(),
    name: nameField,
    clientId: allowBlank(createIdField('Choose a client.')),
    status: z.enum(PROJECT_STATUSES, 'Choose a status.').default('active'),
    memberIds: memberIdsField.default([]),
    budgetHours: allowBlank(budgetHoursField),
    billingType: billingTypeField.default('hourly'),
    includedHours: allowBlank(includedHoursField),
    billableFrom: allowBlank(dateField),
    poNumber: allowBlank(poNumberField),
    ...projectRatesSchema.shape,
    startDate: dateField,
    endDate: allowBlank(dateField),
  })
  .refine(({startDate, endDate}) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
    ...requireValidFields('startDate', 'endDate'),
  })
  .check(includedHoursCheck);

/** What converting a proposal asks about its project. */
export const quotedProjectSchema = z
  .object(
    _.pick(projectSchema.shape, [
      'name',
      'billingType',
      'includedHours',
      'hourlyRate',
    ]),
  )
  .check(includedHoursCheck);

/** `templateProjectId` names an earlier project, whose tasks the new one starts with. */
export const newProjectSchema = projectSchema.safeExtend({
  templateProjectId: allowBlank(createIdField('Choose a project.')),
});

export const projectChangesSchema =
  createChangesSchema(projectSchema).extend(expectedVersionShape);
