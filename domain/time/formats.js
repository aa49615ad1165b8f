import dayjs from 'dayjs';
import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {getWeekRange} from './weeks.js';

// A timesheet formats the same seven dates for every row.
const createDayFormatter = format =>
  _.memoize(date => dayjs(date).format(format));

/** Formats `2027-01-07` as `Thu`. */
export const formatWeekday = createDayFormatter('ddd');

/** Formats `2027-01-07` as `Thursday, 7 Jan`. */
export const formatDay = createDayFormatter('dddd, D MMM');

/** Formats a range as `4 Jan 2027`, `4 – 6 Jan 2027` or `28 Dec 2026 – 6 Jan 2027`. */
export function formatDateRange(from, to) {
  if (from === to) {
    return formatDate(to);
  }
  const start = dayjs(from).isSame(to, 'month')
    ? dayjs(from).format('D')
    : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}

/** Formats the week of `date` as `4 – 10 Jan 2027` or `28 Dec – 3 Jan 2027`. */
export function formatWeek(date) {
  const {from, to} = getWeekRange(date);
  const startFormat = dayjs(from).isSame(to, 'month') ? 'D' : 'D MMM';
  return `${dayjs(from).format(startFormat)} – ${formatDate(to)}`;
}
