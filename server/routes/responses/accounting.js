import {z} from 'zod';
import {CHECKS} from '../../operations/accounting/checks.js';
import {historyEntryResponse} from './common.js';
import {periodResponse, periodStatus} from './gst.js';
import {
  date,
  defineResponse,
  flag,
  id,
  integer,
  money,
  month,
  text,
  timestamp,
} from './values.js';

export const checklistResponse = defineResponse('MonthChecklist', {
  month,
  status: z.enum(['in_progress', 'open', 'closed']),
  closedThrough: date.nullable(),
  checks: z.array(
    z.object({
      kind: z.enum(Object.keys(CHECKS)),
      count: integer,
      amount: money.optional(),
      date: date.optional(),
    }),
  ),
  gstr1: z.object({period: periodResponse, status: periodStatus}).nullable(),
  history: z.array(historyEntryResponse),
});

export const closingResponse = defineResponse('Closing', {
  closedThrough: date.nullable(),
});

export const tallySettingsResponse = defineResponse('TallySettings', {
  version: integer,
  ledgerNames: z.record(text, text),
  exportedNames: z.record(id, text),
});

export const packLinkResponse = defineResponse('PackLink', {
  id,
  month,
  recipient: text,
  expiresAt: timestamp,
  revokedAt: timestamp.nullable(),
  isActive: flag,
});
