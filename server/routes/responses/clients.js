import {GST_CATEGORIES} from '@kaambahi/domain/clients';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {z} from 'zod';
import {restrictToRoles} from '../../http/fields/visibility.js';
import {RECORD_SHAPE} from './common.js';
import {
  country,
  currency,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  makeOptional,
  money,
  stateCode,
  text,
  url,
} from './values.js';

const CONTACT_SHAPE = {
  name: text,
  contactName: text.nullable(),
  email: text.nullable(),
  phone: text.nullable(),
  gstin: text.nullable(),
  stateCode,
  billingAddress: text.nullable(),
};

const LOCATION_SHAPE = {
  gstCategory: z.enum(GST_CATEGORIES),
  country,
  city: text.nullable(),
  pinCode: text.nullable(),
};

export const clientResponse = defineResponse('Client', {
  // A field that is not listed below has the type of its input, and is hidden from members.
  ...restrictToRoles(FINANCE_ROLES, clientSchema.shape),
  ...RECORD_SHAPE,
  ...CONTACT_SHAPE,
  ...LOCATION_SHAPE,
  archived: flag,
  ...restrictToRoles(FINANCE_ROLES, {
    version: integer,
    currency,
    ccEmails: z.array(text),
    tdsRate: decimal.nullable(),
    termsDays: integer.nullable(),
    balanceDue: money,
    creditOwed: money,
    unappliedAmount: money,
  }),
});

/** The client as a document froze it, without the fields that were added since. */
export const buyerResponse = defineResponse('Buyer', {
  ...CONTACT_SHAPE,
  ...makeOptional({...LOCATION_SHAPE, currency}),
});

export const clientCountsResponse = defineResponse('ClientCounts', {
  active: integer,
  archived: integer,
});

export const duplicateClientResponse = defineResponse('DuplicateClient', {
  id,
  name: text,
  gstin: text.nullable(),
  archived: flag,
});

export const accountLinkResponse = defineResponse('AccountLink', {
  url: url.nullable(),
});
