import dayjs from 'dayjs';
import {addDays} from './calendar.js';

/** In ascending order. Each bucket ends on the day before the next one starts. */
export const AGEING_BUCKETS = [
  'notDue',
  'days0to30',
  'days31to60',
  'days61to90',
  'over90',
];

/** The days past due at which each bucket after `notDue` starts. */
export const AGEING_THRESHOLDS = [1, 31, 61, 91];

/** Returns the inclusive due dates of `bucket`. An open end is undefined. */
export function getBucketDueRange(bucket, today) {
  const index = AGEING_BUCKETS.indexOf(bucket);
  const startDay = AGEING_THRESHOLDS[index - 1];
  const nextStartDay = AGEING_THRESHOLDS[index];
  return {
    dueFrom: nextStartDay && addDays(today, 1 - nextStartDay),
    dueTo: startDay && addDays(today, -startDay),
  };
}

// FEMA usually allows nine months for an export to be paid.
const EXPORT_WARNING_MONTH_COUNT = 8;

/** Returns the filter for the unpaid exports that are within a month of that limit, or past it. */
export const getAgeingExportFilter = today => ({
  supplyType: 'export',
  unpaid: true,
  to: dayjs(today)
    .subtract(EXPORT_WARNING_MONTH_COUNT, 'month')
    .format('YYYY-MM-DD'),
});
