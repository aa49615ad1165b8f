import _ from 'lodash';
import {getActivityKey, isTimerRunning, sumMinutes} from './entries.js';
import {listWeekDates} from './weeks.js';

const ROW_FIELDS = [
  'projectId',
  'projectName',
  'taskId',
  'taskTitle',
  'billable',
];

const WEEKDAY_COUNT = 5;

const groupByDates = (entries, dates) =>
  dates.map(date => {
    const dayEntries = entries.filter(entry => entry.date === date);
    return {date, entries: dayEntries, minutes: sumMinutes(dayEntries)};
  });

/** Returns `{date, entries, minutes}` for each day in the week of `date`. */
export const groupByDay = (entries, date) =>
  groupByDates(entries, listWeekDates(date));

/**
 * Returns a row for each project and task in `entries`, with its days in the week
 * of `date`. An entry of another week, or without a date, gives an empty row.
 */
export function buildGridRows(entries, date) {
  const dates = listWeekDates(date);
  const rows = _.map(_.groupBy(entries, getActivityKey), (rowEntries, key) => {
    const days = groupByDates(rowEntries, dates);
    return {
      key,
      activity: _.pick(rowEntries[0], ROW_FIELDS),
      days,
      minutes: sumMinutes(days),
    };
  });
  return _.sortBy(rows, [
    row => _.toLower(row.activity.projectName),
    row => _.toLower(row.activity.taskTitle),
  ]);
}

/** Returns the days of `rows` in reading order, each with its `rowKey`, `activity` and `isWeekday`. */
export const listCells = rows =>
  rows.flatMap(({key, activity, days}) =>
    days.map((day, index) => ({
      ...day,
      rowKey: key,
      activity,
      isWeekday: index < WEEKDAY_COUNT,
    })),
  );

/** True when one duration can stand for the cell: it has at most one entry, finished, unbilled and not refused. */
export const isTypeable = ({entries, refusedEntry}) =>
  !refusedEntry &&
  entries.length <= 1 &&
  !entries.some(entry => isTimerRunning(entry) || entry.billed);

/** Returns the first of `cells` to type in. It skips a weekend that has no time. */
export const findFirstStop = cells =>
  cells.find(cell => isTypeable(cell) && (cell.isWeekday || cell.minutes > 0));

export const isEmptyWeekday = cell =>
  cell.isWeekday && cell.minutes === 0 && isTypeable(cell);
