import {getIndiaDate, getIndiaHour} from './calendar.js';
import {listWeekDates} from './time/weeks.js';

// The digest leaves from Monday to Friday, in India's time. A server that was down catches up until noon.
const WORKING_DAY_COUNT = 5;
const START_HOUR = 9;
const END_HOUR = 12;

export const DIGEST_CRON = `0 ${START_HOUR} * * 1-${WORKING_DAY_COUNT}`;

export function isDigestTime(instant) {
  const date = getIndiaDate(instant);
  const hour = getIndiaHour(instant);
  return (
    listWeekDates(date).indexOf(date) < WORKING_DAY_COUNT &&
    hour >= START_HOUR &&
    hour < END_HOUR
  );
}
