import {z} from 'zod';
import {calculateLineAmount} from '../documents/totals.js';
import {isGreater, sumMoney} from '../money.js';
import {linesField} from './documents.js';
import {
  allowBlank,
  booleanField,
  createIdField,
  dateField,
  idField,
  reasonField,
  shortTextField,
} from './fields.js';
import {amountField, positiveAmountField} from './numberFields.js';
import {requireValidFields} from './parsing.js';
import {PAYMENT_METHODS} from './payments.js';

export const creditNoteSchema = z
  .object({
    id: idField.optional(),
    date: dateField,
    reason: reasonField,
    whole: booleanField.default(false),
    lines: linesField.optional(),
    discount: allowBlank(amountField),
    expectedTotal: allowBlank(amountField),
  })
  .refine(({whole, lines}) => whole === !lines, {
    path: ['lines'],
    error: 'Either list the lines to credit, or credit the whole invoice.',
    ...requireValidFields('whole', 'lines'),
  })
  .refine(
    ({lines = [], discount}) =>
      !discount ||
      !isGreater(discount, sumMoney(lines.map(calculateLineAmount))),
    {
      path: ['discount'],
      error: 'The discount cannot be more than the lines add up to.',
      ...requireValidFields('lines', 'discount'),
    },
  );

export const adjustmentSchema = z.object({
  id: idField.optional(),
  amount: positiveAmountField,
  date: allowBlank(dateField),
});

export const creditApplicationSchema = adjustmentSchema.extend({
  invoiceId: createIdField('Choose an invoice.'),
});

export const refundSchema = adjustmentSchema.extend({
  method: z.enum(PAYMENT_METHODS, 'Choose how it was refunded.'),
  reference: allowBlank(shortTextField),
  paidInr: allowBlank(positiveAmountField),
});

export const writeOffSchema = adjustmentSchema.extend({reason: reasonField});
