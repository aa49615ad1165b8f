import _ from 'lodash';
import {z} from 'zod';
import {CREDIT_NOTE_PREFIX} from '../documents/numbering.js';
import {FILING_FREQUENCIES} from '../gst/filing.js';
import {isPinCode} from '../eInvoices/pinCodes.js';
import {DEFAULT_GST_RATES} from '../gst/rates.js';
import {removeInvisibleCharacters, removeSeparators} from '../text.js';
import {
  addressField,
  allowBlank,
  booleanField,
  createTextField,
  dateField,
  emailField,
  gstinField,
  idField,
  mediaUrlField,
  nameField,
  noteField,
  phoneField,
  PIN_CODE_ERROR,
  postalCodeField,
  shortTextField,
  stateCodeField,
} from './fields.js';
import {gstinMatchesState} from './gstinRule.js';
import {
  colorField,
  corporateIdField,
  panField,
  udyamNumberField,
} from './letterheadFields.js';
import {
  createIntegerField,
  percentField,
  termsDaysField,
} from './numberFields.js';
import {
  addRuleForNewValues,
  createChangesSchema,
  createListField,
  requireValidFields,
} from './parsing.js';
import {expectedVersionShape} from './versions.js';

// They are printed in a box that cannot break across pages.
const MAX_FOREIGN_DETAILS_LENGTH = 600;
const MAX_FOREIGN_DETAILS_LINE_COUNT = 12;

const prefixField = createTextField(5, 'Enter a prefix.')
  .toUpperCase()
  .regex(
    /^[A-Z][A-Z0-9-]*$/,
    'Start with a letter, then use letters, digits or hyphens.',
  )
  .refine(
    prefix => prefix !== CREDIT_NOTE_PREFIX,
    `${CREDIT_NOTE_PREFIX} is kept for credit notes.`,
  );

const upiIdField = shortTextField
  .overwrite(removeInvisibleCharacters)
  .regex(
    /^[\w.-]+@[a-z][a-z0-9.]+$/i,
    'Enter a UPI ID like company@okhdfcbank.',
  );

const ACCOUNT_NUMBER_ERROR = 'An account number has 6 to 20 digits.';

const accountNumberField = shortTextField
  .transform(removeSeparators)
  .refine(text => /^[0-9A-Za-z]{6,20}$/.test(text), ACCOUNT_NUMBER_ERROR);

// A bank's virtual account numbers have letters as well.
const hasValidAccountNumber = ({bankAccountNumber}) =>
  !bankAccountNumber || bankAccountNumber.replace(/\D/g, '').length >= 6;

const ifscField = shortTextField
  .overwrite(removeSeparators)
  .toUpperCase()
  .regex(/^[A-Z]{4}0[A-Z0-9]{6}$/, 'Enter an IFSC like HDFC0001234.');

const swiftField = shortTextField
  .overwrite(removeSeparators)
  .toUpperCase()
  .regex(
    /^[A-Z]{6}[A-Z0-9]{2}([A-Z0-9]{3})?$/,
    'Enter a SWIFT code like HDFCINBB, with 8 or 11 characters.',
  );

const foreignDetailsField = createTextField(MAX_FOREIGN_DETAILS_LENGTH).refine(
  text => text.split('\n').length <= MAX_FOREIGN_DETAILS_LINE_COUNT,
  `Use at most ${MAX_FOREIGN_DETAILS_LINE_COUNT} lines.`,
);

const LUT_YEAR_ERROR = 'Use years from April, like 26-27.';

const lutYearField = z
  .string()
  .regex(/^\d\d-\d\d$/)
  .refine(year => Number(year.slice(3)) === Number(year.slice(0, 2)) + 1);

/** A year whose number is blank is dropped. */
const lutNumbersField = z
  .record(lutYearField, allowBlank(createTextField(30)), LUT_YEAR_ERROR)
  .transform(numbers => _.pickBy(numbers));

const taxRatesField = createListField(percentField, {
  max: 30,
  emptyMessage: 'Keep at least one rate.',
  maxMessage: 'Keep at most 30 rates.',
}).transform(rates => _.sortBy(_.uniq(rates), Number));

export const newTaxRateSchema = z.object({rate: percentField});

export const sequenceField = createIntegerField(1, 99999999);

const sequencesField = z.record(
  z.string().regex(/^(\d\d-\d\d|20\d\d)$/),
  sequenceField,
  'Use financial years like 26-27.',
);

const openingSequenceFields = {
  nextInvoiceSeq: sequencesField.optional(),
  nextQuoteSeq: sequencesField.optional(),
};

const organisationFieldsSchema = z
  .object({
    name: nameField,
    gstin: allowBlank(gstinField),
    stateCode: stateCodeField,
    address: addressField,
    city: allowBlank(shortTextField),
    pinCode: allowBlank(postalCodeField.refine(isPinCode, PIN_CODE_ERROR)),
    email: allowBlank(emailField),
    phone: allowBlank(phoneField),
    pan: allowBlank(panField),
    corporateId: allowBlank(corporateIdField),
    udyamNumber: allowBlank(udyamNumberField),
    isMicroOrSmall: booleanField.default(false),
    logoUrl: allowBlank(mediaUrlField),
    signatureUrl: allowBlank(mediaUrlField),
    brandColor: allowBlank(colorField),
    filingFrequency: z
      .enum(FILING_FREQUENCIES, 'Choose monthly or quarterly.')
      .default('monthly'),
    fyStartMonth: createIntegerField(1, 12).default(4),
    invoicePrefix: prefixField.default('INV'),
    quotePrefix: prefixField.default('QT'),
    termsDays: termsDaysField.default(30),
    defaultTerms: allowBlank(noteField),
    signatoryName: allowBlank(nameField),
    upiId: allowBlank(upiIdField),
    isUpiMerchant: booleanField.default(false),
    bankName: allowBlank(nameField),
    bankAccountName: allowBlank(nameField),
    bankAccountNumber: allowBlank(accountNumberField),
    bankIfsc: allowBlank(ifscField),
    bankSwift: allowBlank(swiftField),
    foreignPaymentDetails: allowBlank(foreignDetailsField),
    lutNumbers: lutNumbersField.default({}),
    eInvoiceFrom: allowBlank(dateField),
    taxRates: taxRatesField.default(DEFAULT_GST_RATES),
  })
  .check(gstinMatchesState)
  .refine(({isMicroOrSmall, udyamNumber}) => !isMicroOrSmall || udyamNumber, {
    path: ['udyamNumber'],
    error: 'A micro or small enterprise needs its Udyam number.',
    ...requireValidFields('isMicroOrSmall', 'udyamNumber'),
  })
  .refine(({invoicePrefix, quotePrefix}) => invoicePrefix !== quotePrefix, {
    path: ['quotePrefix'],
    error: 'Use a different prefix from invoices.',
    ...requireValidFields('invoicePrefix', 'quotePrefix'),
  })
  .refine(({bankAccountNumber, bankIfsc}) => !bankAccountNumber || bankIfsc, {
    path: ['bankIfsc'],
    error: 'Clients need the IFSC to pay into this account.',
    ...requireValidFields('bankAccountNumber', 'bankIfsc'),
  });

export const getOrganisationSchema = addRuleForNewValues(
  organisationFieldsSchema,
  {
    fieldNames: ['bankAccountNumber'],
    isValid: hasValidAccountNumber,
    error: ACCOUNT_NUMBER_ERROR,
  },
);

export const organisationSchema = getOrganisationSchema();

export const organisationSetupSchema = organisationSchema.safeExtend({
  id: idField.optional(),
  adminName: allowBlank(nameField),
  ...openingSequenceFields,
});

export const organisationChangesSchema = createChangesSchema(
  organisationSchema,
).extend({...openingSequenceFields, ...expectedVersionShape});
