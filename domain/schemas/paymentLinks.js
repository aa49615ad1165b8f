import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits.js';
import {removeInvisibleCharacters, removeSeparators} from '../text.js';
import {createTextField, dateField, idField} from './fields.js';
import {positiveAmountField} from './numberFields.js';
import {createListField} from './parsing.js';
import {remittanceShape, tdsField} from './payments.js';
import {
  allocationsField,
  MAX_ALLOCATION_COUNT,
  onAccountField,
} from './receipts.js';

const REFERENCE_MESSAGE = 'Enter the UTR or transaction ID.';

export const PAYMENT_REPORT_STATUSES = ['waiting', 'confirmed', 'dismissed'];

/** What a payer reports. */
export const linkPaymentSchema = z.object({
  amount: positiveAmountField,
  tds: tdsField,
  date: dateField,
  reference: createTextField(MAX_NAME_LENGTH, REFERENCE_MESSAGE)
    .overwrite(removeInvisibleCharacters)
    .refine(text => removeSeparators(text) !== '', REFERENCE_MESSAGE),
});

/** What a client reports on their account page. */
export const accountTransferSchema = linkPaymentSchema.extend({
  invoiceIds: createListField(idField, {
    max: MAX_ALLOCATION_COUNT,
    emptyMessage: 'Tick the invoices that this transfer pays.',
    maxMessage: `One transfer can pay at most ${MAX_ALLOCATION_COUNT} invoices.`,
  }),
});

export const linkSettlementSchema = linkPaymentSchema.extend({
  id: idField.optional(),
  ...remittanceShape,
});

/** Corrects a report. Without `allocations`, its own invoices take the money. */
export const reportConfirmationSchema = linkSettlementSchema.partial().extend({
  tds: tdsField.unwrap().optional(),
  allocations: allocationsField.optional(),
  onAccount: onAccountField,
});
