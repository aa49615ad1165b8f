import {z} from 'zod';
import {OPTIONAL_KINDS} from '../notifications.js';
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

const switchField = z.boolean('Use true or false.').optional();

export const notificationSettingsSchema = z.object({
  digestEnabled: switchField,
  kinds: z
    .object(Object.fromEntries(OPTIONAL_KINDS.map(kind => [kind, switchField])))
    .optional(),
});
