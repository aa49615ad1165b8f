import {AGEING_BUCKETS} from '@kaambahi/domain/ageing';
import {ENTRY_KINDS} from '@kaambahi/domain/ledger/entries';
import {z} from 'zod';
import {clientResponse} from './clients.js';
import {RANGE_SHAPE} from './common.js';
import {pickDocumentFields} from './documents.js';
import {paymentMethod} from './ledger.js';
import {
  buildUniformShape,
  currency,
  date,
  defineResponse,
  flag,
  id,
  integer,
  makeOptional,
  money,
  text,
} from './values.js';

export const receivablesResponse = defineResponse('Receivables', {
  date,
  outstanding: money,
  overdue: money,
  collectedThisMonth: money,
  unapplied: money,
  ageing: z.object(buildUniformShape(AGEING_BUCKETS, money)),
  counts: z.object({
    outstanding: integer,
    overdue: integer,
    collectedThisMonth: integer,
    receiptsThisMonth: integer,
    unapplied: integer,
    applicable: integer,
    ...buildUniformShape(AGEING_BUCKETS, integer),
  }),
});

export const clientBalanceResponse = defineResponse('ClientBalance', {
  id,
  name: text,
  archived: flag,
  currency,
  balanceDue: money,
  balanceDueInr: money,
  invoiceCount: integer,
  overdue: money,
  unappliedAmount: money,
});

export const openInvoicesResponse = defineResponse('OpenInvoices', {
  client: clientResponse,
  items: z.array(
    z.object({
      ...pickDocumentFields([
        'id',
        'type',
        'status',
        'number',
        'date',
        'dueDate',
        'isImported',
        'currency',
        'exchangeRate',
        'subtotal',
        'total',
        'totalInr',
        'amountPaid',
        'amountTds',
        'amountAdjusted',
        'balance',
        'balanceInr',
      ]),
      creditedTaxable: money,
      // Only on an invoice that the replaced receipt had paid.
      ...makeOptional(pickDocumentFields(['outcome', 'pdfUrl', 'reportSign'])),
    }),
  ),
});

export const statementResponse = defineResponse('Statement', {
  ...RANGE_SHAPE,
  clientId: id,
  clientName: text,
  currency,
  openingBalance: money,
  entries: z.array(
    z.object({
      kind: z.enum(ENTRY_KINDS),
      date,
      recordId: id,
      documentId: id.nullable(),
      receiptId: id.nullable(),
      number: text.nullable(),
      invoiceNumbers: z.array(text),
      method: paymentMethod.nullable(),
      reference: text.nullable(),
      isReversal: flag,
      amount: money,
      balance: money,
    }),
  ),
  totals: z.object(buildUniformShape(ENTRY_KINDS, money)),
  closingBalance: money,
});

export const reminderPreviewResponse = defineResponse('ReminderPreview', {
  clientName: text,
  to: text.nullable(),
  cc: z.array(text),
  subject: text,
  currency,
  invoices: z.array(
    z.object({
      ...pickDocumentFields([
        'id',
        'clientId',
        'number',
        'poNumber',
        'date',
        'dueDate',
        'isImported',
        'irnStatus',
        'currency',
        'total',
        'balance',
      ]),
      coveredAmount: money,
    }),
  ),
  invoiceCount: integer,
  balance: money,
  coveredAmount: money,
  coveredInvoiceIds: z.array(id),
  heldCount: integer,
  pdfCount: integer,
  hasPendingIrn: flag,
  hasReportedPayment: flag,
  hasPaymentLinks: flag,
  lastReminderDate: date.nullable(),
});

export const reminderTextResponse = defineResponse('ReminderText', {
  subject: text,
  text,
});

export const reminderScheduleResponse = defineResponse('ReminderSchedule', {
  version: integer,
  enabled: flag,
  firstAfterDays: integer,
  intervalDays: integer,
  maxCount: integer,
});

export const recipientResponse = defineResponse('ReminderRecipient', {
  id,
  name: text,
  email: text.nullable(),
  currency,
  isExcluded: flag,
  status: z.enum([
    'due',
    'later',
    'excluded',
    'no_email',
    'covered',
    'payment_waiting',
    'question_waiting',
    'limit_reached',
  ]),
  nextDate: date.nullable(),
  invoiceCount: integer,
  balance: money,
});

export const recipientCountsResponse = defineResponse('RecipientCounts', {
  due: integer,
  skipped: integer,
});

export const exclusionResponse = defineResponse('ReminderExclusion', {
  id,
  isExcluded: flag,
});
