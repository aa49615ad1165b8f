import {IMPORT_KINDS} from '@kaambahi/domain/imports/kinds';
import {MEANINGS} from '@kaambahi/domain/imports/meanings';
import {z} from 'zod';
import {DEPOSIT_SHAPE} from './bankLines.js';
import {RANGE_SHAPE, RECORD_SHAPE} from './common.js';
import {openingKind} from './ledger.js';
import {
  currency,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  money,
  text,
  timestamp,
} from './values.js';

const importedRows = z.array(
  defineResponse('ImportedRow', {
    row: integer,
    name: text.optional(),
    message: text.optional(),
    number: text.nullish(),
    currency: currency.optional(),
    balance: money.optional(),
    creditAmount: money.optional(),
    changedFields: z.array(text).optional(),
    changes: z
      .array(z.object({field: text, from: z.unknown(), to: z.unknown()}))
      .optional(),
    sharesGstinWith: text.nullish(),
  }),
);

const recordTotal = z.object({count: integer, amount: money});

const totalCheckResponse = defineResponse('TotalCheck', {
  row: integer,
  field: z.enum(['balance', 'total']).optional(),
  fileTotal: money,
  readTotal: money,
  isMatch: flag,
});

const layoutResponse = defineResponse('SpreadsheetLayout', {
  sheetNames: z.array(text),
  sheet: integer,
  similarSheetNames: z.array(text),
  headerRow: integer,
  rowCount: integer,
  headers: z.array(z.object({index: integer, name: text, sample: text})),
  mapping: z.record(text, integer.nullable()),
  missingFields: z.array(text),
  isRecognised: flag,
});

const REPORT_SHAPE = {
  created: integer,
  updated: integer,
  unchanged: integer,
  skipped: integer,
  refused: integer,
  problems: importedRows,
  layout: layoutResponse,
};

export const importReportResponse = defineResponse('ImportReport', {
  ...REPORT_SHAPE,
  rows: z.object({
    created: importedRows,
    updated: importedRows,
    unchanged: importedRows,
    skipped: importedRows,
  }),
  missingDefaults: z.array(text),
});

export const invoiceReportResponse = defineResponse('InvoiceImportReport', {
  ...importReportResponse.shape,
  receivablesTotal: money,
  totalCheck: totalCheckResponse.nullable(),
  creditTotal: money,
  creditCount: integer,
  creditsCreated: integer,
  credits: z.array(
    z.object({
      row: integer,
      kind: openingKind,
      name: text,
      number: text.nullable(),
      date: date.nullable(),
      amount: money,
      currency,
      exchangeRate: decimal.nullable(),
    }),
  ),
  questions: z.array(
    z.object({
      field: z.enum(Object.keys(MEANINGS)),
      value: text,
      firstRow: integer,
      rowCount: integer,
      choices: z.array(text),
      answer: text.nullable(),
    }),
  ),
  clientsCreated: integer,
  numbersRemembered: integer,
  nextNumbers: z.array(text),
  conflictingNumber: text.nullable(),
  newSeries: z
    .object({
      firstNumber: text,
      oldPrefix: text.nullable(),
      oldNextNumber: text.nullable(),
    })
    .nullable(),
});

export const statementReportResponse = defineResponse('StatementImportReport', {
  ...REPORT_SHAPE,
  rows: z.object({skipped: importedRows}),
  withdrawalCount: integer,
  firstDeposits: z.array(z.object(DEPOSIT_SHAPE)),
  depositTotal: money,
  period: z.object(RANGE_SHAPE).nullable(),
  totalCheck: totalCheckResponse.nullable(),
  balanceCheck: z
    .object({
      isReversed: flag,
      isOverdraft: flag,
      breakCount: integer,
      breaks: z.array(
        z.object({row: integer, balance: money, expectedBalance: money}),
      ),
    })
    .nullable(),
});

export const importSummaryResponse = defineResponse('ImportSummary', {
  ...RECORD_SHAPE,
  kind: z.enum([...IMPORT_KINDS, 'statement']),
  fileName: text,
  memberId: id,
  memberName: text,
  createdAt: timestamp,
  recordCount: integer,
  undoneAt: timestamp.nullable(),
  keptCount: integer.nullable(),
});

export const importResponse = defineResponse('Import', {
  ...importSummaryResponse.shape,
  undo: z.object({
    hasChanges: flag,
    invoices: recordTotal,
    credits: recordTotal,
    deposits: recordTotal,
    forgottenNumberCount: integer,
    sharedNumberCount: integer,
    nextNumbers: z.array(text),
    keptCount: integer,
    kept: z.array(
      z.object({
        id,
        kind: z.enum(['invoice', 'credit', 'deposit']),
        reason: text,
        name: text,
        number: text.nullable(),
        date,
        amount: money,
        currency,
      }),
    ),
  }),
});

export const lastNumbersResponse = defineResponse('LastImportedNumbers', {
  items: z.array(
    z.object({number: text, financialYear: text, sequence: integer}),
  ),
});
