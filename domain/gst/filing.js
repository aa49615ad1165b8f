import _ from 'lodash';
import {getMonthRange, splitDate} from '../calendar.js';
import {getMonth, getReturnPeriod, isIff} from './periods.js';

// A `filer` is `{filingFrequency, filings, closings}`. It has a `{month, form}` for each filed month,
// and a `{closedThrough, filingFrequency}` for each run of closed months, oldest first.

const DUE_DAYS = {monthly: 11, quarterly: 13};

export const FILING_FREQUENCIES = Object.keys(DUE_DAYS);

const listFilings = ({months}, {filings}) =>
  filings.filter(({month}) => months.includes(month));

const findClosedFrequency = (date, {closings}) =>
  _.find(closings, ({closedThrough}) => date <= closedThrough)?.filingFrequency;

/** A quarter keeps the frequency under which any of its months was filed or closed. */
function isFiledQuarterly(quarter, filer) {
  const filings = listFilings(quarter, filer);
  const frequency =
    findClosedFrequency(quarter.from, filer) ?? filer.filingFrequency;
  return filings.length > 0
    ? !_.every(filings, {form: 'monthly'})
    : frequency === 'quarterly';
}

/** Returns the filer's `closings` once a closing or a reopening has moved `closedThrough`. */
export function planClosings(filer, closedThrough) {
  const quarter = getReturnPeriod('quarter', closedThrough);
  const filingFrequency =
    findClosedFrequency(closedThrough, filer) ??
    (isFiledQuarterly(quarter, filer) ? 'quarterly' : 'monthly');
  const earlierClosings = filer.closings.filter(
    closing => closing.closedThrough < closedThrough,
  );
  return [
    ..._.dropRightWhile(earlierClosings, {filingFrequency}),
    {closedThrough, filingFrequency},
  ];
}

/** Adds `isQuarterly` to a period that a quarterly return covers. */
export const applyFrequency = (period, filer) =>
  isFiledQuarterly(getReturnPeriod('quarter', period.from), filer)
    ? {...period, isQuarterly: true}
    : period;

/**
 * Returns the period of what is filed for `period`. For a quarterly filer, a quarter's last
 * month stands for the quarter, whose `iffMonths` were sent ahead of it.
 */
export function resolveReturnPeriod(period, filer) {
  const quarter = getReturnPeriod('quarter', period.from);
  if (period.to < quarter.to || !isFiledQuarterly(quarter, filer)) {
    return applyFrequency(period, filer);
  }
  const iffFilings = _.filter(listFilings(quarter, filer), {form: 'iff'});
  return {...quarter, isQuarterly: true, iffMonths: _.map(iffFilings, 'month')};
}

export function getFilingForm(period) {
  if (!period.isQuarterly) {
    return 'monthly';
  }
  return isIff(period) ? 'iff' : 'quarterly';
}

/** True once the return with the HSN summary of `date` is filed. An IFF has no such summary. */
export function isSummaryFiled(date, filer) {
  const quarter = getReturnPeriod('quarter', date);
  const lastDate = isFiledQuarterly(quarter, filer) ? quarter.to : date;
  return _.some(filer.filings, {month: getMonth(lastDate)});
}

/** `period` is a result of `resolveReturnPeriod`. */
export function getReturnDueDate({to, isQuarterly}) {
  const dueDay = isQuarterly ? DUE_DAYS.quarterly : DUE_DAYS.monthly;
  return `${getMonth(getMonthRange(to, 1).from)}-${dueDay}`;
}

/** Returns last month's period, or null once its due date has passed under every frequency. */
export const getDueMonth = today =>
  splitDate(today).day <= _.max(Object.values(DUE_DAYS))
    ? getReturnPeriod('month', today, -1)
    : null;
