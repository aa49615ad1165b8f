import {z} from 'zod';
import {ACCOUNTS} from '../accounting/ledgerNames.js';
import {
  allowBlank,
  emailField,
  idField,
  nameField,
  reasonField,
} from './fields.js';
import {monthField} from './gstReturns.js';
import {expectedVersionShape} from './versions.js';

export const monthSchema = z.object({month: monthField});

export const reopeningSchema = monthSchema.extend({reason: reasonField});

export const packLinkSchema = monthSchema.extend({
  id: idField.optional(),
  to: emailField,
});

const LEDGER_KEY_MESSAGE = `Use a client’s id, or one of ${ACCOUNTS.join(', ')}.`;

/** A blank name restores the default. */
export const ledgerNameFormSchema = z.object({name: allowBlank(nameField)});

export const ledgerNameChangesSchema = z.object({
  ledgerNames: z.record(
    z
      .string()
      .refine(
        key => ACCOUNTS.includes(key) || idField.safeParse(key).data === key,
      ),
    ledgerNameFormSchema.shape.name,
    LEDGER_KEY_MESSAGE,
  ),
  ...expectedVersionShape,
});
