import {z} from 'zod';
import {ALL_ROLES} from '../roles.js';
import {
  allowBlank,
  booleanField,
  createIdField,
  dateField,
  emailField,
  idField,
  nameField,
} from './fields.js';
import {amountField} from './numberFields.js';
import {createChangesSchema} from './parsing.js';
import {expectedVersionShape} from './versions.js';

export const memberSchema = z.object({
  id: idField.optional(),
  name: nameField,
  email: emailField,
  role: z.enum(ALL_ROLES, 'Choose a role.'),
  billingRate: allowBlank(amountField),
  hourlyCost: allowBlank(amountField),
  hourlyCostFrom: allowBlank(dateField),
  active: booleanField.default(true),
});

export const memberChangesSchema = createChangesSchema(memberSchema, [
  'email',
]).extend(expectedVersionShape);

export const taskReassignmentSchema = z.object({
  assigneeId: createIdField('Choose who takes the tasks.'),
});
