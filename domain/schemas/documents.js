import {z} from 'zod';
import {calculateLineAmount} from '../documents/totals.js';
import {MAX_LINE_COUNT, MAX_NOTE_LENGTH} from '../limits.js';
import {isGreater, sumMoney, ZERO} from '../money.js';
import {
  allowBlank,
  createIdField,
  createTextField,
  dateField,
  hsnSacField,
  idField,
  mediaUrlField,
  noteField,
  reasonField,
  stateCodeField,
  unitField,
} from './fields.js';
import {amountField, percentField, quantityField} from './numberFields.js';
import {
  createChangesSchema,
  createListField,
  requireValidFields,
} from './parsing.js';

export const lineSchema = z.object({
  itemId: allowBlank(idField),
  description: createTextField(MAX_NOTE_LENGTH, 'Describe this line.'),
  hsnSac: allowBlank(hsnSacField),
  unit: allowBlank(unitField),
  qty: quantityField,
  unitPrice: amountField,
  gstRate: percentField,
});

export const linesField = createListField(lineSchema, {
  max: MAX_LINE_COUNT,
  emptyMessage: 'Add at least one line.',
  maxMessage: `A document can have at most ${MAX_LINE_COUNT} lines.`,
});

export const documentSchema = z
  .object({
    id: idField.optional(),
    type: z.enum(['invoice', 'quote'], 'Choose invoice or quote.'),
    clientId: createIdField('Choose a client.'),
    date: dateField,
    dueDate: allowBlank(dateField),
    placeOfSupply: allowBlank(stateCodeField),
    lines: linesField,
    discount: allowBlank(amountField, ZERO),
    terms: allowBlank(noteField),
  })
  .refine(({date, dueDate}) => dueDate === null || dueDate >= date, {
    path: ['dueDate'],
    error: 'The due date cannot be before the invoice date.',
    ...requireValidFields('date', 'dueDate'),
  })
  .refine(
    ({lines, discount}) =>
      !isGreater(discount, sumMoney(lines.map(calculateLineAmount))),
    {
      path: ['discount'],
      error: 'The discount cannot be more than the lines add up to.',
      ...requireValidFields('lines', 'discount'),
    },
  );

export const documentChangesSchema = createChangesSchema(documentSchema, [
  'type',
]).extend({pdfUrl: mediaUrlField.optional()});

export const issueSchema = z.object({expectedTotal: allowBlank(amountField)});

export const cancellationSchema = z.object({reason: allowBlank(reasonField)});
