import {z} from 'zod';
import {DEFAULT_GROUPING, GROUPING_NAMES} from '../timeBilling/charges.js';
import {
  allowBlank,
  booleanField,
  dateField,
  hsnSacField,
  idField,
} from './fields.js';
import {exchangeRateField, percentField} from './numberFields.js';
import {requireValidFields} from './parsing.js';

export const billingPeriodSchema = z
  .object({from: allowBlank(dateField), to: allowBlank(dateField)})
  .refine(({from, to}) => !from || !to || to >= from, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
    ...requireValidFields('from', 'to'),
  });

/** A missing `gstRate`, `hsnSac` or `timesheet` comes from `getLineDefaults`. */
export const billTimeSchema = billingPeriodSchema.safeExtend({
  id: idField.optional(),
  groupBy: allowBlank(
    z.enum(GROUPING_NAMES, 'Choose task, person or single.'),
    DEFAULT_GROUPING,
  ),
  gstRate: allowBlank(percentField),
  // Not defaulted to null, which asks for no code.
  hsnSac: allowBlank(hsnSacField).unwrap().optional(),
  timesheet: allowBlank(booleanField),
  includeExpenses: allowBlank(booleanField, true),
  exchangeRate: allowBlank(exchangeRateField),
});
