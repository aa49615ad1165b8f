import _ from 'lodash';
import {getFinancialYear, getMonthRange, splitDate} from './calendar.js';

function getQuarterRange(date, fyStartMonth) {
  const elapsedMonthCount = (splitDate(date).month - fyStartMonth + 12) % 3;
  const {from} = getMonthRange(date, -elapsedMonthCount);
  return {from, to: getMonthRange(from, 2).to};
}

const getYearRange = (date, fyStartMonth) =>
  _.pick(getFinancialYear(date, fyStartMonth), ['from', 'to']);

/** Quarters and years are financial ones, counted from `fyStartMonth`. */
export const getPresetRanges = (today, fyStartMonth) => ({
  thisMonth: getMonthRange(today),
  lastMonth: getMonthRange(today, -1),
  thisQuarter: getQuarterRange(today, fyStartMonth),
  lastQuarter: getQuarterRange(getMonthRange(today, -3).from, fyStartMonth),
  thisYear: getYearRange(today, fyStartMonth),
  lastYear: getYearRange(getMonthRange(today, -12).from, fyStartMonth),
});

/** Lists every month that the range touches, as `YYYY-MM`. */
export function listMonths({from, to}) {
  const start = splitDate(from);
  const end = splitDate(to);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month + 1;
  return _.times(monthCount, offset =>
    getMonthRange(from, offset).from.slice(0, 7),
  );
}
