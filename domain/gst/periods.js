import dayjs from 'dayjs';
import _ from 'lodash';
import {isDateClosed} from '../accounting/closing.js';
import {getMonthRange, splitDate} from '../calendar.js';
import {formatMonth} from '../dateFormats.js';

const MONTH_COUNTS = {month: 1, quarter: 3};

export const PERIOD_KINDS = Object.keys(MONTH_COUNTS);

/** Returns the `YYYY-MM` of `date`. */
export const getMonth = date => date.slice(0, 7);

/** Returns the month or quarter that is `periodOffset` periods from the one containing `date`. */
export function getReturnPeriod(kind, date, periodOffset = 0) {
  const monthCount = MONTH_COUNTS[kind];
  const firstOffset =
    periodOffset * monthCount - ((splitDate(date).month - 1) % monthCount);
  const ranges = _.times(monthCount, index =>
    getMonthRange(date, firstOffset + index),
  );
  return {
    kind,
    from: ranges[0].from,
    to: _.last(ranges).to,
    months: ranges.map(range => getMonth(range.from)),
  };
}

/** Returns the period of a `YYYY-MM`. */
export const getMonthPeriod = month => getReturnPeriod('month', `${month}-01`);

/** Returns `{month}` or `{quarter}`, as the API names a period. */
export const toPeriodParams = ({kind, to}) => ({[kind]: getMonth(to)});

/** Formats a period as `November 2026` or `Oct – Dec 2026`. */
export const formatPeriod = ({kind, from, to}) =>
  kind === 'month'
    ? formatMonth(from)
    : `${dayjs(from).format('MMM')} – ${dayjs(to).format('MMM YYYY')}`;

/** True for a month that a quarterly filer may send through the Invoice Furnishing Facility. */
export const isIff = period =>
  _.isMatch(period, {kind: 'month', isQuarterly: true});

/** Formats a period for a file name, as `2026-11` or `2026-10-to-2026-12`. */
export const formatMonthSpan = ({months}) =>
  _.uniq([months[0], _.last(months)]).join('-to-');

export const getReturnFileName = (period, extension) =>
  `${isIff(period) ? 'IFF' : 'GSTR1'}-${formatMonthSpan(period)}.${extension}`;

/** Returns `in_progress`, `open` (ended, with a month still to file) or `filed`. */
export function getPeriodStatus({months, to}, filedMonths, today) {
  if (months.every(month => filedMonths.includes(month))) {
    return 'filed';
  }
  return to < today ? 'open' : 'in_progress';
}

/** True if the month of `date` is filed or closed. `locks` is `{filedMonths, closedThrough}`. */
export const isDateLocked = (date, locks) =>
  locks.filedMonths.includes(getMonth(date)) || isDateClosed(locks, date);

/** Returns `date`, or the first day of the next open month if its own is locked. */
export const getFirstOpenDate = (date, locks) =>
  isDateLocked(date, locks)
    ? getFirstOpenDate(getMonthRange(date, 1).from, locks)
    : date;
