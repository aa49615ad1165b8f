import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits.js';
import {removeInvisibleCharacters, removeSeparators} from '../text.js';
import {createTextField, dateField, idField} from './fields.js';
import {positiveAmountField} from './numberFields.js';
import {remittanceShape, tdsField} from './payments.js';
import {allocationsField, onAccountField} from './receipts.js';

const REFERENCE_MESSAGE = 'Enter the UTR or transaction ID.';

export const PAYMENT_REPORT_STATUSES = ['waiting', 'confirmed', 'dismissed'];

/** What a payer reports. */
export const linkPaymentSchema = z.object({
  amount: positiveAmountField,
  date: dateField,
  reference: createTextField(MAX_NAME_LENGTH, REFERENCE_MESSAGE)
    .overwrite(removeInvisibleCharacters)
    .refine(text => removeSeparators(text) !== '', REFERENCE_MESSAGE),
});

export const linkSettlementSchema = linkPaymentSchema.extend({
  id: idField.optional(),
  tds: tdsField,
  ...remittanceShape,
});

/** Corrects a report. Without `allocations`, its own invoice takes the money, with `tds`. */
export const reportConfirmationSchema = linkSettlementSchema.partial().extend({
  allocations: allocationsField.optional(),
  onAccount: onAccountField,
});
