import {z} from 'zod';
import {ZERO} from '../money.js';
import {
  allowBlank,
  createIdField,
  currencyField,
  dateField,
  idField,
  reasonField,
  shortTextField,
} from './fields.js';
import {amountField, positiveAmountField} from './numberFields.js';

// The method `link` is set only by settling a payment link.
export const PAYMENT_METHODS = ['bank', 'upi', 'cash', 'card'];

/** Returns the amount that `text` holds, or null while it is blank or invalid. */
export const parseAmount = text => amountField.safeParse(text).data ?? null;

export const tdsField = allowBlank(amountField, ZERO);

/** What the banks made of a transfer. `receivedInr` is required in a foreign currency. */
export const remittanceShape = {
  receivedInr: allowBlank(positiveAmountField),
  chargesInr: allowBlank(amountField, ZERO),
  certificateNumber: allowBlank(shortTextField),
};

/** `currency` is only checked against the client's. */
export const paymentSchema = z.object({
  id: idField.optional(),
  invoiceId: createIdField('Choose an invoice.'),
  amount: positiveAmountField,
  tds: tdsField,
  date: dateField,
  method: z.enum(PAYMENT_METHODS, 'Choose how it was paid.'),
  reference: allowBlank(shortTextField),
  currency: currencyField.optional(),
  ...remittanceShape,
});

/** The money for a draft, which Issue records. */
export const proformaPaymentSchema = paymentSchema.omit({
  id: true,
  invoiceId: true,
});

export const voidSchema = z.object({reason: reasonField});

export const unapplySchema = z.object({reason: allowBlank(reasonField)});
