import {FILING_FREQUENCIES} from '@kaambahi/domain/gst/filing';
import {PAYMENT_DETAIL_FIELDS} from '@kaambahi/domain/organisation/paymentDetails';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {z} from 'zod';
import {restrictToRoles} from '../../http/fields/visibility.js';
import {
  buildUniformShape,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  makeOptional,
  mediaUrl,
  stateCode,
  text,
} from './values.js';

const IDENTITY_SHAPE = {
  name: text,
  gstin: text.nullable(),
  stateCode,
  address: text,
  logoUrl: mediaUrl.nullable(),
};

const PRINTED_SHAPE = {
  city: text.nullable(),
  pinCode: text.nullable(),
  email: text.nullable(),
  phone: text.nullable(),
  pan: text.nullable(),
  corporateId: text.nullable(),
  udyamNumber: text.nullable(),
  signatoryName: text.nullable(),
  signatureUrl: mediaUrl.nullable(),
  brandColor: text.nullable(),
  lutNumbers: z.record(text, text),
  ...buildUniformShape(PAYMENT_DETAIL_FIELDS, text.nullable()),
};

export const organisationResponse = defineResponse('Organisation', {
  id,
  ...IDENTITY_SHAPE,
  fyStartMonth: integer,
  ...restrictToRoles(FINANCE_ROLES, {
    ...PRINTED_SHAPE,
    version: integer,
    isMicroOrSmall: flag,
    isUpiMerchant: flag,
    termsDays: integer,
    defaultTerms: text.nullable(),
    taxRates: z.array(decimal),
    filingFrequency: z.enum(FILING_FREQUENCIES),
    eInvoiceFrom: date.nullable(),
    closedThrough: date.nullable(),
    invoicePrefix: text,
    quotePrefix: text,
    nextInvoiceSeq: z.record(text, integer),
    nextQuoteSeq: z.record(text, integer),
    startedSeries: z.array(z.object({type: text, financialYear: text})),
  }),
});

/** The organisation as a document froze it, without the fields that were added since. */
export const sellerResponse = defineResponse('Seller', {
  ...IDENTITY_SHAPE,
  ...makeOptional(PRINTED_SHAPE),
});

export const storageUsageResponse = defineResponse('StorageUsage', {
  limitBytes: integer,
  usedBytes: integer,
  attachmentBytes: integer,
});
