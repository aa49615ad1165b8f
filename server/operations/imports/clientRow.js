import {isOverseas, toClientKey} from '@kaambahi/domain/clients';
import {getGstinStateCode} from '@kaambahi/domain/gst/gstin';
import {findAddressState, parseState} from '@kaambahi/domain/imports/states';
import {addFields} from '@kaambahi/domain/objects';
import {addCallingCode} from '@kaambahi/domain/phone';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import _ from 'lodash';
import {z} from 'zod';
import {quoteText, RowError, toKeyword} from '../../spreadsheets/cells.js';
import {buildRecord} from '../records.js';
import {readLocation} from './clientLocation.js';
import {MissingDefaultError} from './plan.js';
import {omitEmpty, parseFields, parseIsActive, toSingleLine} from './values.js';

const LABELS = {
  name: 'Client name',
  contactName: 'Contact',
  email: 'E-mail',
  phone: 'Phone',
  gstin: 'GSTIN',
  stateCode: 'State',
  billingAddress: 'Address',
  city: 'City',
  pinCode: 'PIN code',
  country: 'Country',
  currency: 'Currency',
};
const NO_GSTIN_KEYWORDS = ['urp', 'urd', 'unregistered', 'none', 'nil'];

// Suppliers, and Tally's standard groups other than Sundry Debtors.
const OTHER_GROUP =
  /creditor|vendor|supplier|expenses|incomes|assets|liabilities|loans|^(bank (account|o)|cash.in|capital account|(sales|purchase) account|duties|provisions|reserves|stock.in|suspense|investments|branch \/|deposits|primary$|profit)/i;

const identitySchema = z.object(_.pick(clientSchema.shape, ['name', 'gstin']));

/** Returns why a ledger is not a client, or null if it may be one. */
export const explainOtherGroup = ({name, group}) =>
  OTHER_GROUP.test(group)
    ? `${quoteText(name)} is under ${quoteText(group)}, so it is not a client.`
    : null;

/** Returns the `{name, gstin}` that a row's client is looked up by. */
export function readIdentity({name, gstin}) {
  const hasGstin = !NO_GSTIN_KEYWORDS.includes(toKeyword(gstin));
  return parseFields(
    identitySchema,
    {name: toSingleLine(name), gstin: hasGstin ? gstin : ''},
    LABELS,
  );
}

export function readStateCode(text) {
  const stateCode = parseState(text);
  if (text && !stateCode) {
    throw new RowError(
      `State ${quoteText(text)} is not recognised. Write its name or its GST code, like Karnataka or 29.`,
    );
  }
  return stateCode;
}

const readClientState = (cells, gstin) =>
  readStateCode(cells.state) ??
  getGstinStateCode(gstin ?? '') ??
  readStateCode(cells.billingState);

function readPinCode(text) {
  const digits = text.replace(/[ ,-]/g, '');
  if (text && !/^\d{6}$/.test(digits)) {
    throw new RowError(`PIN code ${quoteText(text)} does not have six digits.`);
  }
  return digits;
}

/** Joins the cells of one value. With some of them empty, it never shortens `storedText`. */
function joinCells(texts, separator, storedText) {
  const filledTexts = _.compact(texts);
  const keepsStoredText =
    storedText &&
    (!texts[0] || filledTexts.every(text => storedText.includes(text)));
  return keepsStoredText ? storedText : filledTexts.join(separator);
}

/** Returns the fields that a row of clients sets. */
export function readClientFields(cells, {name, gstin}, stored) {
  const {address, address2, city, pinCode} = cells;
  const isSameName = stored && toClientKey(stored.name) === toClientKey(name);
  const isActive = parseIsActive(cells.status);
  const location = readLocation(cells, stored);
  const client = {...stored, ...location};
  const isAbroad = isOverseas(client);
  const phone = cells.phone || (stored?.phone ?? cells.otherPhone);
  const billingAddress = joinCells(
    isAbroad
      ? [address, address2, city, cells.billingState, pinCode]
      : [address, address2, city, readPinCode(pinCode)],
    ', ',
    stored?.billingAddress,
  );
  return omitEmpty({
    name: isSameName ? stored.name : name,
    gstin,
    ...location,
    stateCode: isAbroad ? null : readClientState(cells, gstin ?? stored?.gstin),
    contactName: joinCells(
      [cells.contactName, cells.lastName],
      ' ',
      stored?.contactName,
    ),
    email: cells.email,
    phone: isAbroad ? addCallingCode(phone, client.country) : phone,
    billingAddress,
    ...(billingAddress !== stored?.billingAddress && {
      city,
      pinCode: isAbroad ? null : readPinCode(pinCode),
    }),
    archived: isActive === null ? null : !isActive,
  });
}

export const mergeClient = (stored, fields) => ({
  ...stored,
  ...parseFields(clientSchema, {...stored, ...fields}, LABELS),
});

export function buildClient(context, fields, defaultStateCode) {
  const stateCode =
    fields.stateCode ??
    findAddressState(fields.billingAddress ?? '') ??
    defaultStateCode;
  if (!stateCode && !isOverseas(fields)) {
    throw new MissingDefaultError(
      `The new client ${quoteText(fields.name)} has no state or GSTIN. The state decides which GST applies.`,
      'defaultStateCode',
    );
  }
  return buildRecord(
    context,
    parseFields(clientSchema, addFields(fields, {stateCode}), LABELS),
  );
}
