import {addDays, getIndiaDate, getIndiaHour} from '../calendar.js';

// Scheduled reminders leave in India's office hours, Monday to Saturday.
const OPENING_HOUR = 10;
const CLOSING_HOUR = 18;

export const REMINDER_CRON = `0 ${OPENING_HOUR} * * 1-6`;

const isSunday = date => new Date(date).getUTCDay() === 0;

export const skipSunday = date => (isSunday(date) ? addDays(date, 1) : date);

export function isOfficeTime(instant) {
  const hour = getIndiaHour(instant);
  return (
    !isSunday(getIndiaDate(instant)) &&
    hour >= OPENING_HOUR &&
    hour < CLOSING_HOUR
  );
}

/** Returns the date of the first scheduled run after `instant`. */
export function getNextRunDate(instant) {
  const dayCount = getIndiaHour(instant) < OPENING_HOUR ? 0 : 1;
  return skipSunday(addDays(getIndiaDate(instant), dayCount));
}
