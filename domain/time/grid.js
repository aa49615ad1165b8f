import _ from 'lodash';
import {getActivityKey, sumMinutes} from './entries.js';
import {listWeekDates} from './weeks.js';

const ROW_FIELDS = [
  'projectId',
  'projectName',
  'taskId',
  'taskTitle',
  'billable',
];

const groupByDates = (entries, dates) =>
  dates.map(date => {
    const dayEntries = entries.filter(entry => entry.date === date);
    return {date, entries: dayEntries, minutes: sumMinutes(dayEntries)};
  });

/** Returns `{date, entries, minutes}` for each day in the week of `date`. */
export const groupByDay = (entries, date) =>
  groupByDates(entries, listWeekDates(date));

/** Returns a row for each project and task in `entries`, with its days in the week of `date`. */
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
