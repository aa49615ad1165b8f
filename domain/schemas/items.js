import {z} from 'zod';
import {HSN_LENGTHS} from '../gst/hsnCodes.js';
import {
  allowBlank,
  booleanField,
  hsnSacField,
  idField,
  nameField,
  unitField,
} from './fields.js';
import {amountField, percentField} from './numberFields.js';
import {addRuleForNewValues, createChangesSchema} from './parsing.js';
import {expectedVersionShape} from './versions.js';

export const ITEM_KINDS = ['service', 'product'];

const CODE_ERRORS = {
  service: 'A SAC code starts with 99, and usually has 6 digits.',
  product: 'An HSN code has 4, 6 or 8 digits.',
};

const hasValidCode = ({kind, hsnSac}) =>
  !hsnSac ||
  (HSN_LENGTHS.includes(hsnSac.length) &&
    (kind === 'product' || hsnSac.startsWith('99')));

const itemFieldsSchema = z.object({
  id: idField.optional(),
  name: nameField,
  kind: z.enum(ITEM_KINDS, 'Choose product or service.'),
  unit: unitField,
  unitPrice: amountField,
  hsnSac: allowBlank(hsnSacField),
  gstRate: percentField,
  active: booleanField.default(true),
});

export const getItemSchema = addRuleForNewValues(itemFieldsSchema, {
  fieldNames: ['kind', 'hsnSac'],
  isValid: hasValidCode,
  error: ({input}) => CODE_ERRORS[input.kind],
});

export const itemSchema = getItemSchema();

export const itemChangesSchema =
  createChangesSchema(itemSchema).extend(expectedVersionShape);
