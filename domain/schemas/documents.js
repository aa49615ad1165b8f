import _ from 'lodash';
import {z} from 'zod';
import {calculateLineAmount} from '../documents/totals.js';
import {getZeroRateKind, isAtZeroRate, ZERO_RATE_KINDS} from '../gst/rates.js';
import {
  MAX_INTRO_LENGTH,
  MAX_LINE_COUNT,
  MAX_LINES_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from '../limits.js';
import {isGreater, sumMoney, ZERO} from '../money.js';
import {toPlainLine} from '../timeBilling/timeLines.js';
import {
  allowBlank,
  booleanField,
  createIdField,
  createTextField,
  dateField,
  emailField,
  hsnSacField,
  idField,
  mediaUrlField,
  nameField,
  noteField,
  placeField,
  poNumberField,
  reasonField,
  taxOptionField,
  unitField,
} from './fields.js';
import {
  amountField,
  exchangeRateField,
  percentField,
  quantityField,
} from './numberFields.js';
import {
  createChangesSchema,
  createListField,
  requireValidFields,
} from './parsing.js';
import {proformaPaymentSchema} from './payments.js';
import {billingTypeField, includedHoursField} from './projects.js';
import {stageIndexField, stagesField} from './stages.js';
import {expectedVersionShape} from './versions.js';

const applyZeroRateKind = ({zeroRateKind, ...line}) =>
  isAtZeroRate(line)
    ? {...line, zeroRateKind: getZeroRateKind({zeroRateKind})}
    : line;

export const lineSchema = z
  .object({
    itemId: allowBlank(idField),
    description: createTextField(MAX_NOTE_LENGTH, 'Describe this line.'),
    hsnSac: allowBlank(hsnSacField),
    unit: allowBlank(unitField),
    qty: quantityField,
    unitPrice: amountField,
    gstRate: percentField,
    zeroRateKind: z
      .enum(ZERO_RATE_KINDS, 'Choose nil, exempt or non_gst.')
      .nullish(),
    timeLineId: idField.nullish(),
    minutes: z
      .int('Use whole minutes.')
      .positive('Use whole minutes.')
      .nullish(),
    inTimesheet: booleanField.optional(),
    expenseId: idField.nullish(),
  })
  .overwrite(applyZeroRateKind);

const draftLinesField = createListField(lineSchema, {
  max: MAX_LINE_COUNT,
  emptyMessage: 'Add at least one line.',
  maxMessage: `A document can have at most ${MAX_LINE_COUNT} lines.`,
}).refine(
  lines => _.sumBy(lines, 'description.length') <= MAX_LINES_TEXT_LENGTH,
  {
    error: `The descriptions can have at most ${MAX_LINES_TEXT_LENGTH} characters in all. Shorten them, or split the document.`,
    when: ({issues}) => issues.length === 0,
  },
);

/** Lines that cannot bill time entries or expenses, as in a template or a credit note. */
export const linesField = draftLinesField.transform(lines =>
  lines.map(toPlainLine),
);

/** The fields that a document shares with a recurring rule's template. */
export const chargesShape = {
  lines: linesField,
  discount: allowBlank(amountField, ZERO),
  discountPercent: allowBlank(percentField),
  terms: allowBlank(noteField),
};

export const discountCheck = z.refine(
  ({lines, discount, discountPercent}) =>
    discountPercent !== null ||
    !isGreater(discount, sumMoney(lines.map(calculateLineAmount))),
  {
    path: ['discount'],
    error: 'The discount cannot be more than the lines add up to.',
    ...requireValidFields('lines', 'discount'),
  },
);

export const documentSchema = z
  .object({
    id: idField.optional(),
    type: z.enum(['invoice', 'quote'], 'Choose invoice or quote.'),
    clientId: createIdField('Choose a client.'),
    projectId: allowBlank(idField),
    date: dateField,
    dueDate: allowBlank(dateField),
    validUntil: allowBlank(dateField),
    placeOfSupply: allowBlank(placeField),
    taxOption: allowBlank(taxOptionField),
    exchangeRate: allowBlank(exchangeRateField),
    poNumber: allowBlank(poNumberField),
    title: allowBlank(nameField),
    stages: stagesField,
    introHtml: allowBlank(createTextField(MAX_INTRO_LENGTH)),
    ...chargesShape,
    lines: draftLinesField,
  })
  .refine(({date, dueDate}) => dueDate === null || dueDate >= date, {
    path: ['dueDate'],
    error: 'The due date cannot be before the invoice date.',
    ...requireValidFields('date', 'dueDate'),
  })
  .refine(({date, validUntil}) => validUntil === null || validUntil >= date, {
    path: ['validUntil'],
    error: 'This cannot be before the proposal date.',
    ...requireValidFields('date', 'validUntil'),
  })
  .check(discountCheck);

export const documentChangesSchema = createChangesSchema(documentSchema, [
  'type',
]).extend({pdfUrl: mediaUrlField.nullish(), ...expectedVersionShape});

export const poNumberFormSchema = z.object({
  poNumber: allowBlank(poNumberField),
});

export const issueSchema = z.object({
  expectedTotal: allowBlank(amountField),
  ...expectedVersionShape,
});

/** With `checkContract`, an invoice that would go past its contract is refused. */
export const invoiceIssueSchema = issueSchema.extend({
  checkContract: booleanField.nullish(),
  payment: allowBlank(proformaPaymentSchema),
  emailTo: allowBlank(emailField),
  updateRecurring: booleanField.nullish(),
});

export const cancellationSchema = z.object({
  reason: allowBlank(reasonField),
  isIrnCancelled: booleanField.optional(),
});

export const revisionSchema = cancellationSchema.extend({
  id: idField.optional(),
});

export const duplicationSchema = z.object({id: idField.optional()});

/** An invoice uses only `id` and `stageIndex`. A project takes what is missing from the quote. */
export const conversionSchema = z.object({
  id: idField.optional(),
  to: z.enum(['invoice', 'project'], 'Choose invoice or project.'),
  stageIndex: allowBlank(stageIndexField),
  name: allowBlank(nameField),
  billingType: allowBlank(billingTypeField),
  includedHours: allowBlank(includedHoursField),
  // Not defaulted to null, which asks for no rate.
  hourlyRate: allowBlank(amountField).unwrap().optional(),
});
