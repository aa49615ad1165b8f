import {DOCUMENT_NATURES} from '@kaambahi/domain/gst/gstr1/labels';
import {PERIOD_KINDS} from '@kaambahi/domain/gst/periods';
import {z} from 'zod';
import {
  historyEntryResponse,
  RANGE_SHAPE,
  TAX_SHAPE,
  taxTotalsResponse,
} from './common.js';
import {pickDocumentFields} from './documents.js';
import {openingKind} from './ledger.js';
import {
  buildUniformShape,
  date,
  defineResponse,
  flag,
  id,
  integer,
  money,
  month,
  stateCode,
  text,
  timestamp,
} from './values.js';

const portalAmount = z.number();

export const periodStatus = z.enum(['in_progress', 'open', 'filed']);

export const periodResponse = defineResponse('ReturnPeriod', {
  ...RANGE_SHAPE,
  kind: z.enum(PERIOD_KINDS),
  months: z.array(month),
  isQuarterly: flag.optional(),
  iffMonths: z.array(month).optional(),
});

const sectionResponse = defineResponse('ReturnSection', {
  count: integer,
  ...taxTotalsResponse.shape,
});

const problemResponse = defineResponse('ReturnProblem', {
  code: text,
  gstin: text.optional(),
  count: integer,
  documents: z.array(
    z.object({
      ...pickDocumentFields(['id', 'type', 'number', 'clientId']),
      buyerName: text,
      code: text,
      gstin: text.optional(),
      lineNumbers: z.array(integer).optional(),
      lineCodes: z.array(text.nullable()).optional(),
    }),
  ),
});

export const filingResponse = defineResponse('Filing', {
  status: periodStatus,
  filedMonths: z.array(month),
  history: z.array(historyEntryResponse),
});

export const returnStatusResponse = defineResponse('ReturnStatus', {
  period: periodResponse,
  dueDate: date,
  status: periodStatus,
  invoiceCount: integer,
});

export const filedMonthsResponse = defineResponse('FiledMonths', {
  months: z.array(month),
});

export const gstr1SummaryResponse = defineResponse('Gstr1Summary', {
  gstin: text,
  period: periodResponse,
  revision: integer,
  isEmpty: flag,
  totals: taxTotalsResponse,
  sections: z.object({
    ...buildUniformShape(
      ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'nil', 'at', 'txpd'],
      sectionResponse,
    ),
    exp: sectionResponse.optional(),
  }),
  hsnSections: z.object({hsnB2b: sectionResponse, hsnB2c: sectionResponse}),
  includedSupplies: z.object({
    sez: sectionResponse.optional(),
    reverseCharge: sectionResponse.optional(),
  }),
  sentByIff: sectionResponse,
  exportAdvances: sectionResponse,
  series: z.array(
    z.object({
      type: z.enum(Object.keys(DOCUMENT_NATURES)),
      from: text,
      to: text,
      count: integer,
      cancelledCount: integer,
    }),
  ),
  problems: z.array(problemResponse),
  codeNotices: z.array(problemResponse),
  excludedCounts: z.object({imported: integer, withoutGstin: integer}),
  reclaimable: z.array(
    z.object({
      ...taxTotalsResponse.shape,
      kind: text,
      date,
      receiptId: id,
      voucherNumber: text,
      buyerName: text,
    }),
  ),
  openingUses: z.array(
    z.object({
      id,
      kind: z.enum(['payment', 'refund']),
      date,
      amount: money,
      receiptId: id,
      openingKind,
      reference: text.nullable(),
      clientName: text,
      invoiceNumber: text.nullable(),
    }),
  ),
  gstr3b: z.object({
    rows: z.object({
      domestic: taxTotalsResponse,
      zeroRated: taxTotalsResponse,
      nilExempt: taxTotalsResponse,
      nonGst: taxTotalsResponse,
    }),
    totals: taxTotalsResponse,
    interState: z.array(z.object({placeOfSupply: stateCode, ...TAX_SHAPE})),
  }),
  filing: filingResponse,
  lastExport: z.object({exportedAt: timestamp, isOutdated: flag}).nullable(),
});

export const suppliedCodesResponse = defineResponse('SuppliedCodes', {
  codes: z.array(
    z.object({documentId: id, lineNumbers: z.array(integer), hsnSac: text}),
  ),
});

const interStateRows = z.array(
  z.object({pos: stateCode, txval: portalAmount, iamt: portalAmount}),
);

export const gstr3bResponse = defineResponse('Gstr3b', {
  sup_details: z.object({
    osup_det: z.object({
      txval: portalAmount,
      iamt: portalAmount,
      camt: portalAmount,
      samt: portalAmount,
      csamt: portalAmount,
    }),
    osup_zero: z.object({
      txval: portalAmount,
      iamt: portalAmount,
      csamt: portalAmount,
    }),
    osup_nil_exmp: z.object({txval: portalAmount}),
    osup_nongst: z.object({txval: portalAmount}),
  }),
  inter_sup: z.object({
    unreg_details: interStateRows,
    comp_details: interStateRows,
    uin_details: interStateRows,
  }),
});

export const eInvoiceCountsResponse = defineResponse('EInvoiceCounts', {
  count: integer,
  oldestDate: date.nullable(),
});

export const pendingEInvoicesResponse = defineResponse('PendingEInvoices', {
  ...eInvoiceCountsResponse.shape,
  readyCount: integer,
  items: z.array(
    z.object({
      ...pickDocumentFields([
        'id',
        'type',
        'number',
        'date',
        'clientId',
        'clientName',
        'currency',
        'total',
      ]),
      missing: z
        .object({
          sellerFields: z.array(text),
          buyerFields: z.array(text),
          lineNumbers: z.array(integer),
        })
        .nullable(),
    }),
  ),
});

export const eInvoiceResultsResponse = defineResponse('EInvoiceResults', {
  updated: integer,
  unchanged: integer,
  problems: z.array(
    z.object({number: text.nullable(), code: text, message: text}),
  ),
});
