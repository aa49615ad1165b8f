import _ from 'lodash';
import {z} from 'zod';
import {isZero} from '../money.js';
import {
  allowBlank,
  createIdField,
  idField,
  placeField,
  shortTextField,
  taxOptionField,
} from './fields.js';
import {percentField, positiveAmountField} from './numberFields.js';
import {createListField, requireValidFields} from './parsing.js';
import {paymentSchema, remittanceShape, tdsField} from './payments.js';

export const MAX_ALLOCATION_COUNT = 500;

const ALLOCATION_FIELDS = {invoiceId: true, amount: true, tds: true};

export const allocationSchema = paymentSchema.pick(ALLOCATION_FIELDS);

const hasDistinctInvoices = allocations =>
  _.uniqBy(allocations, 'invoiceId').length === allocations.length;

export const createAllocationsField = schema =>
  createListField(schema, {
    max: MAX_ALLOCATION_COUNT,
    maxMessage: `One transfer can pay at most ${MAX_ALLOCATION_COUNT} invoices.`,
  });

export const allocationsField = createAllocationsField(allocationSchema).refine(
  hasDistinctInvoices,
  'List each invoice only once.',
);

export const ON_ACCOUNT_KINDS = ['advance', 'excess'];

/** What to do with the money that a transfer's allocations leave. Only an advance has details. */
export const onAccountField = allowBlank(
  z
    .object(
      {
        kind: z.enum(ON_ACCOUNT_KINDS, 'Say what this money is.'),
        gstRate: allowBlank(percentField),
        placeOfSupply: allowBlank(placeField),
        taxOption: allowBlank(taxOptionField),
        tds: tdsField,
        description: allowBlank(shortTextField),
      },
      'Say what this money is.',
    )
    .refine(({kind, tds}) => kind === 'advance' || isZero(tds), {
      ...requireValidFields('kind', 'tds'),
      path: ['tds'],
      error: 'Only an advance can have TDS of its own.',
    }),
);

/** Without `amount`, the transfer is the sum of its allocations. */
export const receiptSchema = paymentSchema
  .omit(ALLOCATION_FIELDS)
  .extend({
    clientId: createIdField('Choose a client.'),
    amount: allowBlank(positiveAmountField),
    allocations: allocationsField.default([]),
    onAccount: onAccountField,
    replacesId: allowBlank(idField),
  })
  .refine(({amount, allocations}) => amount || allocations.length > 0, {
    ...requireValidFields('amount', 'allocations'),
    path: ['amount'],
    error: 'Enter the amount received.',
  });

export const applicationSchema = allocationSchema.extend({
  id: idField.optional(),
});

/** A blank number removes the stored one. */
export const certificateSchema = z.object({
  certificateNumber: remittanceShape.certificateNumber.unwrap(),
  // The number that the user saw, or null if they saw none.
  expectedNumber: shortTextField.nullish(),
});
