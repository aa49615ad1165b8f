import _ from 'lodash';
import {addDays, countDaysBetween} from '../calendar.js';

export const DAYS_PER_WEEK = 7;
export const WEEK_STATUSES = ['open', 'submitted', 'approved', 'rejected'];

const WEEK_ID_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_([12]\d{3})-W(\d\d)$/;

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export const addWeeks = (date, weekCount) =>
  addDays(date, weekCount * DAYS_PER_WEEK);

export function listWeekDates(date) {
  const startDate = getWeekStart(date);
  return _.times(DAYS_PER_WEEK, index => addDays(startDate, index));
}

export function getWeekRange(date) {
  const from = getWeekStart(date);
  return {from, to: addDays(from, DAYS_PER_WEEK - 1)};
}

/** Returns a label like `2026-W53`. A week belongs to the year of its Thursday. */
export function getIsoWeek(date) {
  const thursday = addDays(getWeekStart(date), 3);
  const year = thursday.slice(0, 4);
  const dayIndex = countDaysBetween(`${year}-01-01`, thursday);
  const weekNumber = Math.floor(dayIndex / DAYS_PER_WEEK) + 1;
  return `${year}-W${_.padStart(weekNumber, 2, '0')}`;
}

export const getWeekId = (memberId, date) => `${memberId}_${getIsoWeek(date)}`;

/** Returns `{memberId, startDate}`, or null when `weekId` names no week. */
export function parseWeekId(weekId) {
  const match = weekId.match(WEEK_ID_PATTERN);
  if (!match) {
    return null;
  }
  const [, memberId, year, weekNumber] = match;
  // 4 January is always in week 1.
  const startDate = addWeeks(getWeekStart(`${year}-01-04`), weekNumber - 1);
  return getWeekId(memberId, startDate) === weekId
    ? {memberId, startDate}
    : null;
}

/** Returns the state of a week that has never been submitted. */
export const buildOpenWeek = (memberId, date) => ({
  id: getWeekId(memberId, date),
  memberId,
  startDate: getWeekStart(date),
  status: 'open',
  approvedProjectIds: [],
  approverId: null,
  reason: null,
  previousReason: null,
});

export const isInFutureWeek = (date, today) => date > getWeekRange(today).to;

export const isWeekLocked = ({status}) =>
  status === 'submitted' || status === 'approved';

/** True from a rejection or a reopening until the week is submitted again. */
export const isWeekReturned = ({reason}) => reason !== null;

export const hasUnsubmittedTime = week =>
  !isWeekLocked(week) && week.minutes > 0;

/** A returned week needs an answer even when all its time has been removed. */
export const needsSubmission = (week, today) =>
  (hasUnsubmittedTime(week) || isWeekReturned(week)) &&
  !isInFutureWeek(week.startDate, today);
