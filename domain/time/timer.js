import _ from 'lodash';
import {v5 as uuidv5} from 'uuid';
import {addDays, getIndiaDate, MINUTE_MS} from '../calendar.js';
import {MINUTES_PER_DAY, MINUTES_PER_HOUR} from './durations.js';
import {createDayRefusal, getAvailableMinutes} from './entries.js';
import {getWeekId} from './weeks.js';

export const CONFIRMATION_THRESHOLD_MINUTES = 12 * MINUTES_PER_HOUR;
const MAX_TIMER_MINUTES = 31 * MINUTES_PER_DAY;

const countMinutesBetween = (from, to) =>
  (new Date(to) - new Date(from)) / MINUTE_MS;

const getIndiaMidnight = date => `${date}T00:00:00+05:30`;

export const deriveEntryId = (timerId, date) =>
  uuidv5(`${timerId}/${date}`, uuidv5.URL);

/** Returns the fields that make an entry a running timer. */
export const getTimerFields = timerStartedAt => ({
  timerStartedAt,
  date: getIndiaDate(timerStartedAt),
  minutes: null,
});

/** Rounds to the nearest minute, from 1 minute to 31 days. */
export const getTimerMinutes = ({timerStartedAt}, stoppedAt) =>
  _.clamp(
    Math.round(countMinutesBetween(timerStartedAt, stoppedAt)),
    1,
    MAX_TIMER_MINUTES,
  );

export const needsConfirmation = ({timerStartedAt}, stoppedAt) =>
  countMinutesBetween(timerStartedAt, stoppedAt) >
  CONFIRMATION_THRESHOLD_MINUTES;

/**
 * Returns an entry for each date in India that the timer ran on. The first
 * keeps the timer's id and the others derive theirs from it, so that every
 * device and the server produce the same entries.
 */
export function splitTimer(timer, stoppedAt) {
  const totalMinutes = getTimerMinutes(timer, stoppedAt);
  const entries = [];
  let date = getIndiaDate(timer.timerStartedAt);
  let allocatedMinutes = 0;

  while (allocatedMinutes < totalMinutes) {
    const nextDate = addDays(date, 1);
    const minutesUntilMidnight = Math.round(
      countMinutesBetween(timer.timerStartedAt, getIndiaMidnight(nextDate)),
    );
    const minutes =
      Math.min(minutesUntilMidnight, totalMinutes) - allocatedMinutes;
    if (minutes > 0) {
      entries.push({
        ...timer,
        id: entries.length === 0 ? timer.id : deriveEntryId(timer.id, date),
        date,
        minutes,
        weekId: getWeekId(timer.memberId, date),
        timerStartedAt: null,
      });
    }
    allocatedMinutes += minutes;
    date = nextDate;
  }
  return entries;
}

/**
 * Divides a stopped timer's entry into the part that `day` can take, `accepted`,
 * and the rest, `leftover`, with its `refusal`. An absent part is undefined.
 */
export function splitAtDayLimit(entry, day) {
  const availableMinutes = getAvailableMinutes(day);
  if (entry.minutes <= availableMinutes) {
    return {accepted: entry};
  }
  const refusal = createDayRefusal(entry.date, {
    ...day,
    loggedMinutes: day.loggedMinutes + availableMinutes,
  });
  if (availableMinutes === 0) {
    return {leftover: entry, refusal};
  }
  return {
    accepted: {...entry, minutes: availableMinutes},
    leftover: {...entry, minutes: entry.minutes - availableMinutes},
    refusal,
  };
}
