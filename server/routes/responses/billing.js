import {GST_CATEGORIES} from '@kaambahi/domain/clients';
import {RULE_STATUSES} from '@kaambahi/domain/recurring/rules';
import {FREQUENCIES} from '@kaambahi/domain/recurring/schedule';
import {z} from 'zod';
import {RANGE_SHAPE, RECORD_SHAPE} from './common.js';
import {LINE_SHAPE, pickDocumentFields, STAGE_SHAPE} from './documents.js';
import {
  buildUniformShape,
  currency,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  makeOptional,
  money,
  stateCode,
  text,
  timestamp,
} from './values.js';

const PRICED_STAGE_SHAPE = {...STAGE_SHAPE, stageIndex: integer, amount: money};

const READY_SHAPE = {minutes: integer, expenseCount: integer, value: money};

const PROJECT_NAME_SHAPE = {id, name: text, clientName: text, currency};

export const contractResponse = defineResponse('Contract', {
  currency,
  value: money,
  billed: money,
  remaining: money,
  stages: z.array(
    z.object({
      ...PRICED_STAGE_SHAPE,
      invoice: z.object({id, number: text.nullable()}).nullable(),
    }),
  ),
});

export const unbilledStageResponse = defineResponse('UnbilledStage', {
  ...PRICED_STAGE_SHAPE,
  quoteId: id,
  quoteNumber: text,
  title: text.nullable(),
  clientName: text,
  projectId: id.nullable(),
  currency,
});

export const unbilledTimeResponse = defineResponse('UnbilledTime', {
  ...READY_SHAPE,
  projects: z.array(z.object({...PROJECT_NAME_SHAPE, ...READY_SHAPE})),
  unratedProjects: z.array(z.object({...PROJECT_NAME_SHAPE, minutes: integer})),
});

export const projectUnbilledResponse = defineResponse('ProjectUnbilledTime', {
  ...READY_SHAPE,
  currency,
  pendingMinutes: integer,
  work: z.array(
    z.object({
      memberId: id,
      memberName: text,
      billingRate: money.nullable(),
      taskId: id.nullable(),
      taskTitle: text.nullable(),
      minutes: integer,
    }),
  ),
  excess: z.array(
    z.object({monthStart: date, unitPrice: money.nullable(), minutes: integer}),
  ),
  expenses: z.array(z.object({id, date, description: text, amount: money})),
  months: z.array(
    z.object({
      monthStart: date,
      minutes: integer,
      unbilledMinutes: integer,
      billedMinutes: integer,
      pendingMinutes: integer,
    }),
  ),
  defaults: z.object({
    hsnSac: text.nullable(),
    gstRate: decimal.nullable(),
    timesheet: flag,
  }),
});

export const timesheetRowResponse = defineResponse('TimesheetRow', {
  date,
  memberId: id,
  memberName: text,
  taskTitle: text.nullable(),
  minutes: integer,
});

export const ruleResponse = defineResponse('RecurringRule', {
  ...RECORD_SHAPE,
  version: integer,
  clientId: id,
  clientName: text,
  clientStateCode: stateCode,
  clientGstin: text.nullable(),
  clientGstCategory: z.enum(GST_CATEGORIES),
  currency,
  templateDocId: id.nullable(),
  template: z.object({
    ...pickDocumentFields(['projectId', 'discount', 'terms']),
    lines: z.array(z.object(LINE_SHAPE)),
    placeOfSupply: stateCode.nullable(),
    termsDays: integer,
    // A template that release 1.0.0 saved lacks these.
    ...makeOptional(
      pickDocumentFields(['poNumber', 'discountPercent', 'taxOption']),
    ),
  }),
  frequency: z.enum(FREQUENCIES),
  startDate: date,
  anchorDay: integer,
  endDate: date.nullable(),
  remainingCount: integer.nullable(),
  autoIssue: flag,
  autoEmail: flag,
  active: flag,
  nextRunDate: date.nullable(),
  lastRunDate: date.nullable(),
  pausedOn: date.nullable(),
  unbilledFrom: date.nullable(),
  skippedRanges: z.array(z.object(RANGE_SHAPE)),
  createdAt: timestamp,
});

/** A template's lines may be copied from a document. */
export const ruleBodySource = z.object({
  template: z.object(pickDocumentFields(['lines'])),
});

export const ruleCountsResponse = defineResponse('RecurringRuleCounts', {
  all: integer,
  ...buildUniformShape(RULE_STATUSES, integer),
});
