import _ from 'lodash';
import {z} from 'zod';
import {formatRupees, sumMoneyBy} from '../money.js';
import {createIdField} from './fields.js';
import {positiveAmountField} from './numberFields.js';
import {createListField, requireValidFields} from './parsing.js';
import {paymentSchema} from './payments.js';

export const MAX_ALLOCATION_COUNT = 500;

const ALLOCATION_FIELDS = {invoiceId: true, amount: true, tds: true};

export const allocationSchema = paymentSchema.pick(ALLOCATION_FIELDS);

const hasDistinctInvoices = allocations =>
  _.uniqBy(allocations, 'invoiceId').length === allocations.length;

const allocationsField = createListField(allocationSchema, {
  max: MAX_ALLOCATION_COUNT,
  emptyMessage: 'Choose at least one invoice.',
  maxMessage: `One transfer can pay at most ${MAX_ALLOCATION_COUNT} invoices.`,
}).refine(hasDistinctInvoices, 'List each invoice only once.');

export const receiptSchema = paymentSchema.omit(ALLOCATION_FIELDS).extend({
  clientId: createIdField('Choose a client.'),
  allocations: allocationsField,
});

const sumAllocations = ({allocations}) => sumMoneyBy(allocations, 'amount');

/** A form's `amount`, all of which its `allocations` must take. */
export const allocatedAmountSchema = z
  .object({amount: positiveAmountField, allocations: allocationsField})
  .refine(values => values.amount === sumAllocations(values), {
    ...requireValidFields('amount', 'allocations'),
    path: ['amount'],
    error: ({input}) =>
      `The invoices add up to ${formatRupees(sumAllocations(input))}, which must equal the amount received.`,
  });

export const receiptFormSchema = allocatedAmountSchema.safeExtend(
  receiptSchema.shape,
);
