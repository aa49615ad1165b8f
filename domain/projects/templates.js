import _ from 'lodash';
import {addDays, countDaysBetween} from '../calendar.js';
import {TASK_STATUSES} from './status.js';

/**
 * Returns the `tasks` of the project `template` as they start again in
 * `project`, without ids. Those that had got furthest come first.
 */
export function resetTasks(tasks, {template, project}) {
  const dayCount = countDaysBetween(template.startDate, project.startDate);
  return _.sortBy(tasks, [
    task => -TASK_STATUSES.indexOf(task.status),
    'order',
  ]).map((task, index) => ({
    ..._.pick(task, ['title', 'description', 'priority']),
    projectId: project.id,
    assigneeId: project.memberIds.includes(task.assigneeId)
      ? task.assigneeId
      : null,
    status: 'todo',
    completedAt: null,
    dueDate: task.dueDate && addDays(task.dueDate, dayCount),
    order: index + 1,
    checklist: task.checklist.map(({title, order}) => ({
      title,
      order,
      done: false,
    })),
  }));
}
