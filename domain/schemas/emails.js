import {z} from 'zod';
import {REPORTED_SEND_STATUSES} from '../documents/sending.js';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../limits.js';
import {attachmentsField} from './attachments.js';
import {emailListField} from './emailList.js';
import {
  allowBlank,
  booleanField,
  createTextField,
  emailField,
  idField,
  noteField,
} from './fields.js';

const subjectField = createTextField(MAX_NAME_LENGTH, 'Enter a subject.');

/** Without `cc`, mail about money is copied to the client's `ccEmails`. A blank `subject` takes the default. */
export const documentEmailSchema = z.object({
  id: idField.optional(),
  to: emailField,
  cc: emailListField.optional(),
  subject: allowBlank(subjectField),
  message: allowBlank(noteField),
  attachments: attachmentsField.default([]),
});

/** With `proforma`, a draft invoice is sent as a proforma invoice. */
export const documentEmailRequestSchema = documentEmailSchema.extend({
  proforma: allowBlank(booleanField, false),
});

/** With `refundId`, the refund voucher is sent in place of the receipt. */
export const receiptEmailSchema = documentEmailSchema.extend({
  refundId: allowBlank(idField),
});

export const clientEmailSchema = documentEmailSchema.extend({
  subject: subjectField,
  message: createTextField(MAX_NOTE_LENGTH, 'Write a message.'),
});

export const testMailSchema = z.object({id: idField.optional()});

/** Without `to` or `cc`, the e-mail goes to the same addresses again. */
export const emailRetrySchema = z.object({
  to: emailField.optional(),
  cc: emailListField.optional(),
});

export const sendStatusSchema = z.object({
  sendStatus: z.enum(
    REPORTED_SEND_STATUSES,
    `Use one of ${REPORTED_SEND_STATUSES.join(', ')}.`,
  ),
});
