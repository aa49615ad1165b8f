import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import {COUNTRY_NAMES} from '../countries.js';
import {CURRENCY_CODES} from '../currencies.js';
import {GSTIN_PATTERN, normaliseGstin} from '../gst/gstin.js';
import {FOREIGN_STATE_CODE, STATE_CODES} from '../gst/states.js';
import {TAX_OPTIONS} from '../gst/supply.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../limits.js';
import {removeInvisibleCharacters, removeSeparators} from '../text.js';

// NUL and unpaired surrogates, which PostgreSQL cannot store.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const MAX_EMAIL_LENGTH = 254;
const MAX_PO_NUMBER_LENGTH = 60;

const isBlank = value => typeof value === 'string' && value.trim() === '';

/** Accepts a missing, null or blank value, and parses it as `fallback`. */
export const allowBlank = (schema, fallback = null) =>
  z
    .preprocess(value => (isBlank(value) ? null : value), schema.nullable())
    .transform(value => value ?? fallback)
    .default(fallback);

export const createTextField = (maxLength, requiredMessage = 'Fill this in.') =>
  z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, {
      error: `Use at most ${maxLength} characters.`,
      abort: true,
    })
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Remove the unreadable characters.',
    );

export const createIdField = message => z.guid(message).toLowerCase();

export const idField = createIdField('Use a UUID.');

export const nameField = createTextField(MAX_NAME_LENGTH, 'Enter a name.');

export const shortTextField = createTextField(MAX_NAME_LENGTH);

export const addressField = createTextField(
  MAX_ADDRESS_LENGTH,
  'Enter an address.',
);

export const noteField = createTextField(MAX_NOTE_LENGTH);

export const reasonField = createTextField(MAX_NOTE_LENGTH, 'Give a reason.');

export const booleanField = z.boolean('Use true or false.');

export const dateField = z.iso
  .date({error: 'Choose a date.', abort: true})
  .regex(/^20/, 'Choose a date between the years 2000 and 2099.');

export const instantField = z.iso
  .datetime({offset: true, error: 'Use an ISO 8601 timestamp.', abort: true})
  .regex(/^20/, 'Choose a time between the years 2000 and 2099.')
  .transform(text => new Date(text).toISOString());

export const emailField = createTextField(
  MAX_EMAIL_LENGTH,
  'Enter an e-mail address.',
)
  .overwrite(removeInvisibleCharacters)
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address like name@company.in.'));

export const phoneField = shortTextField
  .overwrite(removeInvisibleCharacters)
  .transform(text =>
    parsePhoneNumberFromString(text, {defaultCountry: 'IN', extract: false}),
  )
  .refine(
    phone => phone?.isValid(),
    'Enter one phone number, like 98765 43210.',
  )
  .transform(phone => phone.number);

export const stateCodeField = z.enum(STATE_CODES, 'Choose a state.');

/** A state, or the code for outside India. */
export const placeField = z.enum(
  [...STATE_CODES, FOREIGN_STATE_CODE],
  'Choose a state.',
);

export const taxOptionField = z.enum(
  TAX_OPTIONS,
  `Use one of ${TAX_OPTIONS.join(', ')}.`,
);

const createCodeField = (codes, message) =>
  z.string(message).trim().toUpperCase().pipe(z.enum(codes, message));

export const countryField = createCodeField(
  Object.keys(COUNTRY_NAMES),
  'Choose a country, by a code like US.',
);

export const currencyField = createCodeField(
  CURRENCY_CODES,
  'Choose one of the listed currencies, like USD.',
);

export const gstinField = shortTextField
  .transform(normaliseGstin)
  .refine(
    gstin => GSTIN_PATTERN.test(gstin),
    'A GSTIN has 15 letters and digits, and starts with the state code.',
  );

export const hsnSacField = shortTextField
  .transform(text => removeSeparators(text).replace(/\./g, ''))
  .refine(
    code => /^\d{2,8}$/.test(code),
    'An HSN or SAC code has 2 to 8 digits.',
  );

export const poNumberField = createTextField(
  MAX_PO_NUMBER_LENGTH,
  'Enter the PO number as text.',
).overwrite(text => text.replace(/\s+/g, ' '));

export const PIN_CODE_ERROR = 'A PIN code has six digits.';

/** Any country's. A schema checks an Indian one with `isPinCode`. */
export const postalCodeField = z.preprocess(
  value => (typeof value === 'number' ? String(value) : value),
  createTextField(20).overwrite(removeSeparators),
);

export const unitField = createTextField(20, 'Enter a unit.');

export const mediaUrlField = z
  .string('Upload the file first.')
  .regex(
    /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'Upload the file first.',
  );
