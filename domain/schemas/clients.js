import {z} from 'zod';
import {
  addressField,
  allowBlank,
  booleanField,
  emailField,
  gstinField,
  idField,
  nameField,
  phoneField,
  stateCodeField,
} from './fields.js';
import {gstinMatchesState} from './gstinRule.js';
import {percentField} from './numberFields.js';
import {createChangesSchema} from './parsing.js';
import {expectedVersionShape} from './versions.js';

export const clientSchema = z
  .object({
    id: idField.optional(),
    name: nameField,
    contactName: allowBlank(nameField),
    email: allowBlank(emailField),
    phone: allowBlank(phoneField),
    gstin: allowBlank(gstinField),
    stateCode: stateCodeField,
    billingAddress: allowBlank(addressField),
    tdsRate: allowBlank(percentField),
    archived: booleanField.default(false),
  })
  .check(gstinMatchesState);

export const clientChangesSchema =
  createChangesSchema(clientSchema).extend(expectedVersionShape);
