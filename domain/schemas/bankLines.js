import _ from 'lodash';
import {z} from 'zod';
import {ZERO} from '../money.js';
import {allowBlank, idField, shortTextField} from './fields.js';
import {amountField, positiveAmountField} from './numberFields.js';
import {requireValidFields} from './parsing.js';
import {remittanceShape} from './payments.js';
import {
  allocationSchema,
  createAllocationsField,
  onAccountField,
} from './receipts.js';

export const BANK_LINE_STATUSES = ['open', 'confirmed', 'ignored'];

const depositAllocationSchema = allocationSchema.extend({
  paymentId: allowBlank(idField),
  expectedBalance: allowBlank(amountField),
});

const hasDistinctTargets = allocations =>
  _.uniqBy(allocations, ({paymentId, invoiceId}) => paymentId ?? invoiceId)
    .length === allocations.length;

/**
 * A suggestion as it was listed, or as the user edited it. `receiptIds`, and allocations with a
 * `paymentId`, are linked as they stand. The rest becomes a new receipt. In a foreign currency
 * its amount is `foreignAmount`, or else the sum of its allocations.
 */
export const confirmationSchema = z
  .object({
    id: idField.optional(),
    clientId: idField.optional(),
    receiptIds: createAllocationsField(idField).default([]),
    allocations: createAllocationsField(depositAllocationSchema)
      .refine(hasDistinctTargets, 'List each invoice only once.')
      .default([]),
    onAccount: onAccountField,
    foreignAmount: allowBlank(positiveAmountField),
    ..._.omit(remittanceShape, 'receivedInr'),
    reference: allowBlank(shortTextField),
    replacesId: allowBlank(idField),
    remainder: allowBlank(amountField, ZERO),
  })
  .refine(({clientId, allocations}) => clientId || allocations.length > 0, {
    ...requireValidFields('clientId', 'allocations'),
    path: ['clientId'],
    error: 'Choose a client.',
  });
