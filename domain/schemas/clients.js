import {z} from 'zod';
import {GST_CATEGORIES, isOverseas, isZeroRatedClient} from '../clients.js';
import {HOME_COUNTRY} from '../countries.js';
import {HOME_CURRENCY, isForeign} from '../currencies.js';
import {isPinCode} from '../eInvoices/pinCodes.js';
import {FOREIGN_STATE_CODE, STATE_CODES} from '../gst/states.js';
import {emailListField} from './emailList.js';
import {
  addressField,
  allowBlank,
  booleanField,
  countryField,
  currencyField,
  emailField,
  gstinField,
  idField,
  nameField,
  phoneField,
  PIN_CODE_ERROR,
  placeField,
  postalCodeField,
  shortTextField,
} from './fields.js';
import {gstinMatchesState} from './gstinRule.js';
import {percentField, termsDaysField} from './numberFields.js';
import {createChangesSchema, requireValidFields} from './parsing.js';
import {expectedVersionShape} from './versions.js';

/** Returns a check of `fieldName` against the client's category. */
const createCategoryCheck = (fieldName, isValid, error) =>
  z.refine(isValid, {
    path: [fieldName],
    error,
    ...requireValidFields('gstCategory', fieldName),
  });

const CATEGORY_CHECKS = [
  createCategoryCheck(
    'stateCode',
    client => isOverseas(client) || STATE_CODES.includes(client.stateCode),
    'Choose a state.',
  ),
  createCategoryCheck(
    'country',
    client => !isOverseas(client) || client.country !== HOME_COUNTRY,
    'Choose the country that this client is in.',
  ),
  createCategoryCheck(
    'country',
    client => isOverseas(client) || client.country === HOME_COUNTRY,
    'Only a client abroad can be in another country than India.',
  ),
  createCategoryCheck(
    'currency',
    client => isZeroRatedClient(client) || !isForeign(client),
    'Only a client abroad or in an SEZ can be billed in another currency.',
  ),
  createCategoryCheck(
    'gstin',
    ({gstCategory, gstin}) => gstCategory !== 'sez' || gstin,
    'A client in an SEZ needs its GSTIN.',
  ),
  createCategoryCheck(
    'gstin',
    client => !isOverseas(client) || !client.gstin,
    'A client abroad has no GSTIN.',
  ),
  createCategoryCheck(
    'pinCode',
    client =>
      isOverseas(client) || !client.pinCode || isPinCode(client.pinCode),
    PIN_CODE_ERROR,
  ),
];

export const clientSchema = z
  .object({
    id: idField.optional(),
    name: nameField,
    contactName: allowBlank(nameField),
    email: allowBlank(emailField),
    ccEmails: emailListField.default([]),
    phone: allowBlank(phoneField),
    gstin: allowBlank(gstinField),
    stateCode: allowBlank(placeField),
    billingAddress: allowBlank(addressField),
    tdsRate: allowBlank(percentField),
    termsDays: allowBlank(termsDaysField),
    poRequired: booleanField.default(false),
    archived: booleanField.default(false),
    gstCategory: allowBlank(
      z.enum(GST_CATEGORIES, 'Choose domestic, sez or overseas.'),
      'domestic',
    ),
    country: allowBlank(countryField, HOME_COUNTRY),
    currency: allowBlank(currencyField, HOME_CURRENCY),
    city: allowBlank(shortTextField),
    pinCode: allowBlank(postalCodeField),
  })
  .check(...CATEGORY_CHECKS, gstinMatchesState)
  .overwrite(client => ({
    ...client,
    stateCode: isOverseas(client) ? FOREIGN_STATE_CODE : client.stateCode,
    tdsRate: isForeign(client) ? null : client.tdsRate,
  }));

/** The stores and the data export take their columns from this. */
export const CLIENT_FIELDS = Object.keys(clientSchema.shape);

export const clientChangesSchema =
  createChangesSchema(clientSchema).extend(expectedVersionShape);
