import _ from 'lodash';
import {sumMinutes} from './entries.js';
import {listWeekDates} from './weeks.js';

const ROW_FIELDS = [
  'projectId',
  'projectName',
  'taskId',
  'taskTitle',
  'billable',
];

const getRowKey = ({projectId, taskId}) => `${projectId}/${taskId}`;

/** Returns `{date, entries, minutes}` for each day in the week of `date`. */
export const groupByDay = (entries, date) =>
  listWeekDates(date).map(dayDate => {
    const dayEntries = _.filter(entries, {date: dayDate});
    return {
      date: dayDate,
      entries: dayEntries,
      minutes: sumMinutes(dayEntries),
    };
  });

/** Returns a row for each project and task in `entries`, with its days in the week of `date`. */
export function buildGridRows(entries, date) {
  const rows = _.map(_.groupBy(entries, getRowKey), (rowEntries, key) => {
    const days = groupByDay(rowEntries, date);
    return {
      key,
      activity: _.pick(rowEntries[0], ROW_FIELDS),
      days,
      minutes: sumMinutes(days),
    };
  });
  return _.sortBy(rows, [
    row => _.toLower(row.projectName),
    row => _.toLower(row.taskTitle),
  ]);
}
