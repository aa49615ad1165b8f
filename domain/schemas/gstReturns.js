import {z} from 'zod';
import {isReportableCode} from '../gst/hsnCodes.js';
import {getReturnPeriod} from '../gst/periods.js';
import {MAX_LINE_COUNT} from '../limits.js';
import {allowBlank, hsnSacField, idField, reasonField} from './fields.js';
import {createListField} from './parsing.js';

const MONTH_MESSAGE = 'Give a month like 2026-11.';

export const monthField = z
  .string(MONTH_MESSAGE)
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, MONTH_MESSAGE);

/** Parses `month`, or `quarter` (any month in it), into `period`, beside the fields of `shape`. */
const createPeriodSchema = shape =>
  z
    .object({
      month: allowBlank(monthField),
      quarter: allowBlank(monthField),
      ...shape,
    })
    .refine(({month, quarter}) => (month === null) !== (quarter === null), {
      path: ['month'],
      error: 'Give either a month or a quarter.',
    })
    .transform(({month, quarter, ...fields}) => ({
      ...fields,
      period: getReturnPeriod(
        month ? 'month' : 'quarter',
        `${month ?? quarter}-01`,
      ),
    }));

export const periodSchema = createPeriodSchema({});

export const filingSchema = createPeriodSchema({
  expectedRevision: allowBlank(z.int('Use the revision of the summary.')),
});

export const unlockingSchema = createPeriodSchema({
  reason: allowBlank(reasonField),
});

const reportableCodeField = hsnSacField.refine(
  isReportableCode,
  'Enter 4, 6 or 8 digits. Codes for services start with 99.',
);

const createCodeListField = element =>
  createListField(element, {
    max: MAX_LINE_COUNT,
    emptyMessage: 'List at least one line.',
    maxMessage: `List at most ${MAX_LINE_COUNT} at a time.`,
  });

export const suppliedCodesSchema = z.object({
  codes: createCodeListField(
    z.object({
      documentId: idField,
      lineNumbers: createCodeListField(z.int('Number the lines from 1.')),
      hsnSac: reportableCodeField,
      // The codes that the caller saw, in the order of `lineNumbers`.
      expectedCodes: createCodeListField(allowBlank(hsnSacField)).nullish(),
    }),
  ),
});

/** The form has a field for each listed line of one document, and ignores a blank one. */
export const lineCodesFormSchema = z.object({
  lineCodes: z.array(allowBlank(reportableCodeField)),
});
