import {BANK_LINE_STATUSES} from '@kaambahi/domain/schemas/bankLines';
import {z} from 'zod';
import {RECORD_SHAPE} from './common.js';
import {receiptSummaryResponse, SHARE_SHAPE} from './ledger.js';
import {
  buildUniformShape,
  currency,
  date,
  defineResponse,
  flag,
  id,
  integer,
  money,
  text,
} from './values.js';

export const DEPOSIT_SHAPE = {
  date,
  amount: money,
  narration: text,
  reference: text.nullable(),
};

export const suggestionResponse = defineResponse('Suggestion', {
  kind: z.enum(['full', 'part', 'remittance', 'recorded', 'repeated']),
  isCertain: flag,
  isSameTransfer: flag,
  clientId: id,
  clientName: text,
  currency,
  receiptIds: z.array(id),
  allocations: z.array(
    z.object({
      ...SHARE_SHAPE,
      paymentId: id.optional(),
      invoiceDate: date.optional(),
      expectedBalance: money.optional(),
    }),
  ),
  chargesInr: money,
  difference: money,
  remainder: money,
  correction: z.object({receiptId: id, amount: money}).nullable(),
  explanation: text,
  reasons: z.array(text),
});

export const bankLineResponse = defineResponse('BankLine', {
  ...RECORD_SHAPE,
  ...DEPOSIT_SHAPE,
  accountSuffix: text.nullable(),
  importId: id.nullable(),
  status: z.enum(BANK_LINE_STATUSES),
  unmatchedAmount: money,
  clientId: id.nullable(),
  clientName: text.nullable(),
  suggestions: z.array(suggestionResponse),
  receipts: z.array(receiptSummaryResponse),
  payments: z.array(z.object({id, ...SHARE_SHAPE, bankLineId: id})),
});

export const bankLineCountsResponse = defineResponse('BankLineCounts', {
  ...buildUniformShape(BANK_LINE_STATUSES, integer),
  openAmount: money,
});
