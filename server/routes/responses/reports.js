import {z} from 'zod';
import {RANGE_SHAPE, taxTotalsResponse} from './common.js';
import {pickDocumentFields} from './documents.js';
import {
  country,
  date,
  decimal,
  defineResponse,
  id,
  integer,
  money,
  month,
  text,
} from './values.js';

const REVENUE_SHAPE = {invoiceCount: integer, revenue: money, billed: money};

const COST_SHAPE = {
  revenue: money,
  cost: money,
  timeCost: money,
  expenseCost: money,
  uncostedMinutes: integer,
};

const MARGIN_SHAPE = {
  ...COST_SHAPE,
  margin: money,
  marginPercent: integer.nullable(),
};

const TDS_SHAPE = {tds: money, received: money, paymentCount: integer};

const ratio = z.number().min(0).max(1).nullable();

const margin = z.object({amount: money, percent: integer.nullable()});

const taxRows = z.array(
  z.object({gstRate: decimal, ...taxTotalsResponse.shape}),
);

const tdsClients = z.array(
  z.object({id, name: text, gstin: text.nullable(), ...TDS_SHAPE}),
);

const defineReport = (name, shape) =>
  defineResponse(name, {...RANGE_SHAPE, ...shape});

const defineTeamReport = (name, figureShape) =>
  defineReport(name, {
    totals: z.object(figureShape),
    members: z.array(
      z.object({id: id.nullable(), name: text.nullable(), ...figureShape}),
    ),
    projects: z.array(z.object({id, name: text, ...figureShape})),
  });

/** Keyed by the report's path segment. */
export const REPORT_RESPONSES = {
  revenue: defineReport('RevenueReport', {
    totals: z.object(REVENUE_SHAPE),
    months: z.array(z.object({month, ...REVENUE_SHAPE})),
  }),
  clients: defineReport('ClientsReport', {
    totals: z.object(REVENUE_SHAPE),
    clients: z.array(z.object({id, name: text, ...REVENUE_SHAPE})),
  }),
  margin: defineReport('MarginReport', {
    totals: z.object(MARGIN_SHAPE),
    projects: z.array(
      z.object({
        id: id.nullable(),
        name: text.nullable(),
        clientName: text.nullable(),
        ...MARGIN_SHAPE,
      }),
    ),
  }),
  tax: defineReport('TaxReport', {
    totals: taxTotalsResponse,
    rates: taxRows,
    advances: taxRows,
    totalsWithAdvances: taxTotalsResponse,
  }),
  tds: defineReport('TdsReport', {
    totals: z.object(TDS_SHAPE),
    clients: tdsClients,
    quarters: z.array(
      z.object({
        taxYear: text,
        quarter: integer,
        ...RANGE_SHAPE,
        ...TDS_SHAPE,
        clients: tdsClients,
      }),
    ),
  }),
  exports: defineReport('ExportsReport', {
    totals: z.object({
      totalInr: money,
      balanceInr: money,
      exchangeGainInr: money,
    }),
    invoices: z.array(
      z.object({
        ...pickDocumentFields([
          'id',
          'number',
          'date',
          'clientId',
          'clientName',
          'taxOption',
          'currency',
          'exchangeRate',
          'total',
          'totalInr',
          'amountAdjusted',
          'balance',
          'balanceInr',
        ]),
        country,
        daysUnpaid: integer.nullable(),
        exchangeGainInr: money,
        payments: z.array(
          z.object({
            id,
            invoiceId: id,
            receiptId: id,
            date,
            reference: text.nullable(),
            certificateNumber: text.nullable(),
            amount: money,
            amountInr: money,
            exchangeGainInr: money,
          }),
        ),
      }),
    ),
  }),
  hours: defineTeamReport('HoursReport', {
    minutes: integer,
    billableMinutes: integer,
    nonBillableMinutes: integer,
    utilisation: ratio,
  }),
  tasks: defineTeamReport('TasksReport', {
    taskCount: integer,
    completedCount: integer,
    openCount: integer,
    onTimeCount: integer,
    lateCount: integer,
    completionRate: ratio,
    onTimeRate: ratio,
  }),
};

export const projectMarginResponse = defineResponse('ProjectMargin', {
  ...COST_SHAPE,
  uninvoiced: money,
  current: margin,
  expected: margin,
});
