// A date is a `YYYY-MM-DD` string. An instant is a Date or an ISO timestamp.
// Arithmetic runs in UTC, so the host's time zone never affects a result.

export const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

const toDateString = timestamp =>
  new Date(timestamp).toISOString().slice(0, 10);

export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}

/** Returns India's wall-clock time at `instant`, as `YYYY-MM-DDTHH:mm:ss`. */
export const getIndiaDateTime = instant =>
  new Date(new Date(instant).getTime() + INDIA_OFFSET_MS)
    .toISOString()
    .slice(0, 19);

export const getIndiaDate = instant => getIndiaDateTime(instant).slice(0, 10);

export const getIndiaHour = instant =>
  Number(getIndiaDateTime(instant).slice(11, 13));

export const addMinutes = (instant, minuteCount) =>
  new Date(new Date(instant).getTime() + minuteCount * MINUTE_MS).toISOString();

export const addDays = (date, dayCount) =>
  toDateString(Date.parse(date) + dayCount * DAY_MS);

export const countDaysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Returns the inclusive range of the month that is `monthOffset` from `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const {year, month} = splitDate(date);
  return {
    from: toDateString(Date.UTC(year, month - 1 + monthOffset, 1)),
    to: toDateString(Date.UTC(year, month + monthOffset, 0)),
  };
}

/** Returns the inclusive range and label (`26-27`, or `2026` from January). */
export function getFinancialYear(date, fyStartMonth) {
  const elapsedMonthCount = (splitDate(date).month - fyStartMonth + 12) % 12;
  const {from} = getMonthRange(date, -elapsedMonthCount);
  const {to} = getMonthRange(from, 11);
  const label =
    fyStartMonth === 1
      ? from.slice(0, 4)
      : `${from.slice(2, 4)}-${to.slice(2, 4)}`;
  return {from, to, label};
}
