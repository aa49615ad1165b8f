import {
  addDays,
  countDaysBetween,
  getMonthRange,
  splitDate,
} from '../calendar.js';

// A schedule is `{frequency, startDate, anchorDay}`. Every run is calculated
// from the start, so a short month does not shift the runs after it.

export const FREQUENCIES = ['weekly', 'monthly', 'quarterly', 'yearly'];

const DAYS_PER_WEEK = 7;
const MONTHS_PER_PERIOD = {monthly: 1, quarterly: 3, yearly: 12};

/** Run 0 is on `startDate`. An `anchorDay` that the month lacks becomes its last day. */
export function calculateRunDate({frequency, startDate, anchorDay}, runIndex) {
  if (frequency === 'weekly') {
    return addDays(startDate, runIndex * DAYS_PER_WEEK);
  }
  const month = getMonthRange(
    startDate,
    runIndex * MONTHS_PER_PERIOD[frequency],
  );
  const date = addDays(month.from, anchorDay - 1);
  return date > month.to ? month.to : date;
}

function countElapsedPeriods({frequency, startDate}, date) {
  if (frequency === 'weekly') {
    return Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK);
  }
  const start = splitDate(startDate);
  const end = splitDate(date);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month;
  return Math.floor(monthCount / MONTHS_PER_PERIOD[frequency]);
}

/** Returns the date of the first run that is later than `date`. */
export function findRunAfter(schedule, date) {
  const runIndex = Math.max(0, countElapsedPeriods(schedule, date));
  const runDate = calculateRunDate(schedule, runIndex);
  return runDate > date ? runDate : calculateRunDate(schedule, runIndex + 1);
}

/** One period after the invoice, so that no period is billed twice. */
export const proposeStartDate = (invoiceDate, frequency) =>
  calculateRunDate(
    {frequency, startDate: invoiceDate, anchorDay: splitDate(invoiceDate).day},
    1,
  );

export const hasProposedStart = ({frequency, startDate}, invoiceDate) =>
  startDate === proposeStartDate(invoiceDate, frequency);

/** The proposed start keeps the invoice's day of the month. Any other start keeps its own. */
export function deriveAnchorDay(schedule, invoiceDate) {
  const followsInvoice =
    schedule.frequency !== 'weekly' && hasProposedStart(schedule, invoiceDate);
  return splitDate(followsInvoice ? invoiceDate : schedule.startDate).day;
}
