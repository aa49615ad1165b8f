import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../limits.js';
import {
  allowBlank,
  createTextField,
  emailField,
  poNumberField,
  reasonField,
} from './fields.js';

const visitorNameField = createTextField(MAX_NAME_LENGTH, 'Enter your name.');

export const questionSchema = z.object({
  name: visitorNameField,
  email: emailField,
  body: createTextField(MAX_NOTE_LENGTH, 'Write your question.'),
});

export const quoteDecisionSchema = z.discriminatedUnion(
  'decision',
  [
    z.object({
      decision: z.literal('accept'),
      name: visitorNameField,
      poNumber: allowBlank(poNumberField),
    }),
    z.object({
      decision: z.literal('decline'),
      name: visitorNameField,
      reason: reasonField.optional(),
    }),
  ],
  'Choose to accept or to decline.',
);
