import {z} from 'zod';
import {getReturnPeriod} from '../gst/periods.js';
import {allowBlank, reasonField} from './fields.js';

const MONTH_MESSAGE = 'Give a month like 2026-11.';

const monthField = z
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
