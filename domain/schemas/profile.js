import {z} from 'zod';
import {newPasswordField, passwordField} from './accounts.js';
import {nameField} from './fields.js';
import {expectedVersionShape} from './versions.js';

export const profileSchema = z.object({
  name: nameField,
  ...expectedVersionShape,
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});
