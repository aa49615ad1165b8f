import {z} from 'zod';
import {
  allowBlank,
  createIdField,
  dateField,
  idField,
  reasonField,
  shortTextField,
} from './fields.js';
import {positiveAmountField} from './numberFields.js';

// The method `link` is set only by settling a payment link.
export const PAYMENT_METHODS = ['bank', 'upi', 'cash', 'card'];

export const paymentSchema = z.object({
  id: idField.optional(),
  invoiceId: createIdField('Choose an invoice.'),
  amount: positiveAmountField,
  date: dateField,
  method: z.enum(PAYMENT_METHODS, 'Choose how it was paid.'),
  reference: allowBlank(shortTextField),
});

export const voidSchema = z.object({reason: reasonField});
