import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../limits.js';
import {
  allowBlank,
  booleanField,
  createTextField,
  emailField,
  idField,
  noteField,
} from './fields.js';

export const documentEmailSchema = z.object({
  id: idField.optional(),
  to: emailField,
  message: allowBlank(noteField),
});

/** With `proforma`, a draft invoice is sent as a proforma invoice. */
export const documentEmailRequestSchema = documentEmailSchema.extend({
  proforma: allowBlank(booleanField, false),
});

/** With `refundId`, the refund voucher is sent in place of the receipt. */
export const receiptEmailSchema = documentEmailSchema.extend({
  refundId: allowBlank(idField),
});

export const clientEmailSchema = z.object({
  id: idField.optional(),
  to: emailField,
  subject: createTextField(MAX_NAME_LENGTH, 'Enter a subject.'),
  message: createTextField(MAX_NOTE_LENGTH, 'Write a message.'),
});

export const testMailSchema = z.object({id: idField.optional()});

/** Without `to`, the e-mail goes to the same address again. */
export const emailRetrySchema = z.object({to: emailField.optional()});
