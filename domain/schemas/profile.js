import {z} from 'zod';
import {newPasswordField, passwordField} from './accounts.js';
import {nameField} from './fields.js';

export const profileSchema = z.object({name: nameField});

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});
