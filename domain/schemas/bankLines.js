import _ from 'lodash';
import {z} from 'zod';
import {formatRupees, isGreater, ZERO} from '../money.js';
import {allowBlank, idField} from './fields.js';
import {amountField} from './numberFields.js';
import {createListField, requireValidFields} from './parsing.js';
import {
  allocatedAmountSchema,
  allocationSchema,
  MAX_ALLOCATION_COUNT,
} from './receipts.js';

export const BANK_LINE_STATUSES = ['open', 'confirmed', 'ignored'];

const depositAllocationSchema = allocationSchema.extend({
  paymentId: allowBlank(idField),
  expectedBalance: allowBlank(amountField),
});

const hasDistinctTargets = allocations =>
  _.uniqBy(allocations, ({paymentId, invoiceId}) => paymentId ?? invoiceId)
    .length === allocations.length;

/** A suggestion as it was listed, or as the user edited it. */
export const confirmationSchema = z.object({
  clientId: idField.optional(),
  allocations: createListField(depositAllocationSchema, {
    max: MAX_ALLOCATION_COUNT,
    emptyMessage: 'Choose at least one invoice.',
    maxMessage: `One deposit can pay at most ${MAX_ALLOCATION_COUNT} invoices.`,
  }).refine(hasDistinctTargets, 'List each invoice only once.'),
  remainder: allowBlank(amountField, ZERO),
});

export const createAllocationFormSchema = unmatchedAmount =>
  allocatedAmountSchema.refine(
    ({amount}) => !isGreater(amount, unmatchedAmount),
    {
      ...requireValidFields('amount'),
      path: ['amount'],
      error: `The deposit has only ${formatRupees(unmatchedAmount)} to allocate.`,
    },
  );
