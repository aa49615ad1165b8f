import _ from 'lodash';
import {createIdField} from './fields.js';
import {createListField} from './parsing.js';
import {paymentSchema} from './payments.js';

export const MAX_ALLOCATION_COUNT = 500;

const ALLOCATION_FIELDS = {invoiceId: true, amount: true, tds: true};

const hasDistinctInvoices = allocations =>
  _.uniqBy(allocations, 'invoiceId').length === allocations.length;

export const allocationsField = createListField(
  paymentSchema.pick(ALLOCATION_FIELDS),
  {
    max: MAX_ALLOCATION_COUNT,
    emptyMessage: 'Choose at least one invoice.',
    maxMessage: `One transfer can pay at most ${MAX_ALLOCATION_COUNT} invoices.`,
  },
).refine(hasDistinctInvoices, 'List each invoice only once.');

export const receiptSchema = paymentSchema.omit(ALLOCATION_FIELDS).extend({
  clientId: createIdField('Choose a client.'),
  allocations: allocationsField,
});
