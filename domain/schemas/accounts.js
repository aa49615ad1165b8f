import {z} from 'zod';
import {removeSeparators} from '../text.js';
import {
  allowBlank,
  createTextField,
  emailField,
  shortTextField,
} from './fields.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MIN_DEVICE_TOKEN_LENGTH = 32;
const MAX_ID_TOKEN_LENGTH = 32000;

export const passwordField = z
  .string('Enter your password.')
  .min(1, {error: 'Enter your password.', abort: true})
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const codeField = z
  .string('Enter the 8-digit code.')
  .transform(removeSeparators)
  .refine(code => /^\d{8}$/.test(code), 'Enter the 8-digit code.');

const deviceNameField = allowBlank(shortTextField);

const deviceTokenField = shortTextField
  .min(
    MIN_DEVICE_TOKEN_LENGTH,
    `Use at least ${MIN_DEVICE_TOKEN_LENGTH} random characters.`,
  )
  .optional();

export const codeRequestSchema = z.object({
  email: emailField,
  deviceToken: deviceTokenField,
});

export const signInSchema = z.object({
  email: emailField,
  password: passwordField,
  deviceName: deviceNameField,
  deviceToken: deviceTokenField,
});

export const setPasswordSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
  deviceName: deviceNameField,
  deviceToken: deviceTokenField,
});

export const refreshSchema = z.object({
  refreshToken: shortTextField,
  deviceToken: deviceTokenField,
});

export const ssoSchema = z.object({
  idToken: createTextField(MAX_ID_TOKEN_LENGTH),
  code: codeField.optional(),
  deviceName: deviceNameField,
  deviceToken: deviceTokenField,
});

export const ssoCodeSchema = ssoSchema.extend({code: codeField});
