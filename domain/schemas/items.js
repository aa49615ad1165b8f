import {z} from 'zod';
import {
  allowBlank,
  booleanField,
  hsnSacField,
  idField,
  nameField,
  unitField,
} from './fields.js';
import {amountField, percentField} from './numberFields.js';
import {createChangesSchema} from './parsing.js';

export const ITEM_KINDS = ['service', 'product'];

export const itemSchema = z.object({
  id: idField.optional(),
  name: nameField,
  kind: z.enum(ITEM_KINDS, 'Choose product or service.'),
  unit: unitField,
  unitPrice: amountField,
  hsnSac: allowBlank(hsnSacField),
  gstRate: percentField,
  active: booleanField.default(true),
});

export const itemChangesSchema = createChangesSchema(itemSchema);
