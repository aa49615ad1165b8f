import {ADJUSTMENT_KINDS} from '@kaambahi/domain/ledger/allocations';
import {OPENING_METHOD} from '@kaambahi/domain/ledger/openingMoney';
import {PAYMENT_REPORT_STATUSES} from '@kaambahi/domain/schemas/paymentLinks';
import {PAYMENT_METHODS} from '@kaambahi/domain/schemas/payments';
import {z} from 'zod';
import {buyerResponse} from './clients.js';
import {RECORD_SHAPE, TAX_SHAPE} from './common.js';
import {pickDocumentFields} from './documents.js';
import {sellerResponse} from './organisation.js';
import {
  currency,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  money,
  text,
  timestamp,
  url,
} from './values.js';

export const paymentMethod = z.enum([
  ...PAYMENT_METHODS,
  'link',
  OPENING_METHOD,
]);

export const openingKind = z.enum(['advance', 'credit_note']);

export const SHARE_SHAPE = {
  invoiceId: id,
  invoiceNumber: text,
  amount: money,
  tds: money,
};

const VOID_SHAPE = {
  voidedAt: timestamp.nullable(),
  voidReason: text.nullable(),
  voidDate: date.nullable(),
  voidReturnDate: date.nullable(),
};

const ADVANCE_SHAPE = {
  ...TAX_SHAPE,
  cash: money,
  tds: money,
  inr: z.object({taxable: money, igst: money}).optional(),
};

/** A payment or an adjustment. */
export const allocationResponse = defineResponse('Allocation', {
  ...RECORD_SHAPE,
  kind: z.enum(['payment', ...ADJUSTMENT_KINDS]),
  clientId: id,
  clientName: text,
  invoiceId: id.nullable(),
  invoiceNumber: text.nullable(),
  receiptId: id.nullable(),
  creditNoteId: id.nullable(),
  creditNoteNumber: text.nullable(),
  originalInvoiceId: id.nullable(),
  currency,
  amount: money,
  tds: money,
  amountInr: money,
  exchangeGainInr: money,
  advanceUse: z.object(ADVANCE_SHAPE).nullable(),
  date,
  returnDate: date.nullable(),
  method: paymentMethod.nullable(),
  reference: text.nullable(),
  reason: text.nullable(),
  gatewayLinkId: id.nullable(),
  voucherNumber: text.nullable(),
  ...VOID_SHAPE,
  voidKind: z.enum(['void', 'unapply', 'source']).nullable(),
  voidChargesInr: money.nullable(),
});

export const receiptSummaryResponse = defineResponse('ReceiptSummary', {
  ...RECORD_SHAPE,
  clientId: id,
  clientName: text,
  date,
  returnDate: date.nullable(),
  method: paymentMethod,
  reference: text.nullable(),
  currency,
  amount: money,
  originalAmount: money,
  tds: money,
  receivedInr: money,
  chargesInr: money,
  unapplied: money,
  unappliedInr: money,
  isWhole: flag,
  shares: z.array(z.object({id, ...SHARE_SHAPE})),
  bankLineId: id.nullable(),
  bankReference: text.nullable(),
  certificateNumber: text.nullable(),
  replacesId: id.nullable(),
  voucherNumber: text.nullable(),
  openingKind: openingKind.nullable(),
  importId: id.nullable(),
  importKey: text.nullable(),
  ...VOID_SHAPE,
});

export const receiptResponse = defineResponse('Receipt', {
  ...receiptSummaryResponse.shape,
  voucher: z
    .object({
      ...ADVANCE_SHAPE,
      ...pickDocumentFields([
        'currency',
        'supplyType',
        'placeOfSupply',
        'taxTreatment',
        'taxOption',
      ]),
      description: text.nullable(),
      gstRate: decimal,
      seller: sellerResponse,
      buyer: buyerResponse,
    })
    .nullable(),
  items: z.array(allocationResponse),
  refunds: z.array(allocationResponse),
  refundable: money,
});

export const transferResponse = defineResponse('RecordedTransfer', {
  items: z.array(receiptSummaryResponse),
});

export const paymentLinkResponse = defineResponse('PaymentLink', {
  linkId: id,
  url,
});

export const paymentReportResponse = defineResponse('PaymentReport', {
  ...RECORD_SHAPE,
  ...SHARE_SHAPE,
  linkId: id.nullable(),
  clientId: id,
  clientName: text,
  invoiceBalance: money,
  replacementId: id.nullable(),
  currency,
  date,
  reference: text,
  allocations: z.array(z.object(SHARE_SHAPE)),
  status: z.enum(PAYMENT_REPORT_STATUSES),
  paymentId: id.nullable(),
  receiptId: id.nullable(),
  createdAt: timestamp,
});
