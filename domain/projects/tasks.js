import _ from 'lodash';
import {TASK_PRIORITIES, TASK_STATUSES} from './status.js';

/** Returns each status's tasks, keeping their order. */
export const groupByStatus = tasks =>
  _.zipObject(
    TASK_STATUSES,
    TASK_STATUSES.map(status => _.filter(tasks, {status})),
  );

/** Sorts by due date, with undated tasks last, and then by priority. */
export const sortByUrgency = tasks =>
  _.sortBy(tasks, ['dueDate', task => -TASK_PRIORITIES.indexOf(task.priority)]);
