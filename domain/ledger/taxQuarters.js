import {getFinancialYear, splitDate} from '../calendar.js';

/** The income-tax year starts in April, whatever the organisation's own year. */
export const TAX_YEAR_START_MONTH = 4;

/** Returns `{taxYear: '26-27', quarter: 4}` for a date in January 2027. */
export function getTaxQuarter(date) {
  const elapsedMonthCount =
    (splitDate(date).month - TAX_YEAR_START_MONTH + 12) % 12;
  return {
    taxYear: getFinancialYear(date, TAX_YEAR_START_MONTH).label,
    quarter: Math.floor(elapsedMonthCount / 3) + 1,
  };
}
