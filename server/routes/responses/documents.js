import {REPORTED_SEND_STATUSES} from '@kaambahi/domain/documents/sending';
import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
} from '@kaambahi/domain/documents/status';
import {ZERO_RATE_KINDS} from '@kaambahi/domain/gst/rates';
import {SUPPLY_TYPES, TAX_OPTIONS} from '@kaambahi/domain/gst/supply';
import {ITEM_KINDS} from '@kaambahi/domain/schemas/items';
import _ from 'lodash';
import {z} from 'zod';
import {buyerResponse} from './clients.js';
import {RECORD_SHAPE, TAX_SHAPE} from './common.js';
import {sellerResponse} from './organisation.js';
import {projectResponse} from './projects.js';
import {
  buildUniformShape,
  currency,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  mediaUrl,
  money,
  stateCode,
  text,
  timestamp,
} from './values.js';

export const STAGE_SHAPE = {name: text, percent: decimal};

export const LINE_SHAPE = {
  itemId: id.nullable(),
  description: text,
  hsnSac: text.nullable(),
  unit: text.nullable(),
  qty: decimal,
  unitPrice: money,
  gstRate: decimal,
  zeroRateKind: z.enum(ZERO_RATE_KINDS).nullish(),
  timeLineId: id.nullish(),
  minutes: integer.nullish(),
  inTimesheet: flag.optional(),
  expenseId: id.nullish(),
};

const lineResponse = defineResponse('DocumentLine', {
  ...LINE_SHAPE,
  taxable: money,
  tax: money,
  returnedQty: decimal.optional(),
});

const rateTaxResponse = defineResponse('RateTax', {
  gstRate: decimal,
  ...TAX_SHAPE,
});

const summaryResponse = defineResponse('DocumentSummary', {
  ...RECORD_SHAPE,
  version: integer,
  type: z.enum(DOCUMENT_TYPES),
  status: z.enum(DOCUMENT_STATUSES),
  outcome: z.enum(['paid', 'credited', 'written_off']).nullable(),
  overdue: flag,
  number: text.nullable(),
  title: text.nullable(),
  poNumber: text.nullable(),
  clientId: id,
  clientName: text,
  projectId: id.nullable(),
  date,
  dueDate: date.nullable(),
  validUntil: date.nullable(),
  supplyType: z.enum(SUPPLY_TYPES),
  currency,
  exchangeRate: decimal.nullable(),
  subtotal: money,
  total: money,
  totalInr: money.nullable(),
  amountPaid: money,
  amountTds: money,
  amountAdjusted: money,
  amountWrittenOff: money,
  balance: money,
  balanceInr: money,
  unusedCredit: money,
  unusedCreditInr: money,
  reportSign: integer,
  isImported: flag,
  originalInvoiceId: id.nullable(),
  originalInvoice: z.object({number: text, date}).nullable(),
  recurringId: id.nullable(),
  sourceQuoteId: id.nullable(),
  replacesId: id.nullable(),
  stages: z.array(z.object(STAGE_SHAPE)),
  stageIndex: integer.nullable(),
  sendStatus: z.enum([...REPORTED_SEND_STATUSES, 'emailed']).nullable(),
  sentDate: date.nullable(),
  irnStatus: z.enum(['pending', 'registered']).nullable(),
});

export const documentResponse = defineResponse('Document', {
  ...summaryResponse.shape,
  seller: sellerResponse.nullable(),
  buyer: buyerResponse.nullable(),
  placeOfSupply: stateCode,
  taxTreatment: z.enum(['intra_state', 'inter_state', 'none']),
  taxOption: z.enum(TAX_OPTIONS).nullable(),
  lines: z.array(lineResponse),
  discount: money,
  discountPercent: decimal.nullable(),
  subtotalInr: money.nullable(),
  taxSummary: z.array(rateTaxResponse),
  taxSummaryInr: z.array(rateTaxResponse).nullable(),
  cgst: money,
  sgst: money,
  igst: money,
  unbilledTax: money,
  roundOff: money,
  introHtml: text.nullable(),
  terms: text.nullable(),
  reason: text.nullable(),
  pdfUrl: mediaUrl.nullable(),
  printedPoNumber: text.nullable(),
  printedStages: z.array(z.object(STAGE_SHAPE)),
  stage: z
    .object({
      ...STAGE_SHAPE,
      shares: z.array(z.object({taxable: money, qty: decimal})),
      takesRemainder: flag,
      stageCount: integer,
      quoteNumber: text,
      contractValue: money,
      billedEarlier: money,
    })
    .nullable(),
  timesheetNames: z
    .array(
      z.object({
        memberId: id,
        memberName: text,
        erasedDescriptions: z.record(id, text).optional(),
      }),
    )
    .nullable(),
  eInvoice: z
    .object({
      irn: text,
      ackNumber: text.nullable(),
      acknowledgedAt: timestamp,
      signedQr: text,
    })
    .nullable(),
  sourceQuoteNumber: text.nullable(),
  replacedNumber: text.nullable(),
  replacementId: id.nullable(),
  replacementNumber: text.nullable(),
});

export const pickDocumentFields = names =>
  _.pick(documentResponse.shape, names);

export const listedDocumentResponse = z
  .union([documentResponse, summaryResponse])
  .meta({
    id: 'ListedDocument',
    description: 'A summary, unless the query has detailed=true.',
  });

export const conversionResponse = z
  .union([documentResponse, projectResponse])
  .meta({id: 'ConvertedRecord'});

export const documentCountsResponse = defineResponse('DocumentCounts', {
  all: integer,
  unpaid: integer,
  overdue: integer,
  notSent: integer,
  ...buildUniformShape(DOCUMENT_STATUSES, integer),
});

export const exchangeRateResponse = defineResponse('ExchangeRate', {
  currency,
  exchangeRate: decimal,
  date,
});

export const itemResponse = defineResponse('Item', {
  ...RECORD_SHAPE,
  version: integer,
  name: text,
  kind: z.enum(ITEM_KINDS),
  unit: text,
  unitPrice: money,
  hsnSac: text.nullable(),
  gstRate: decimal,
  active: flag,
});

export const itemCountsResponse = defineResponse('ItemCounts', {
  active: integer,
  inactive: integer,
});
