import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {Refusal} from '../refusals/index.js';
import {formatDuration, MINUTES_PER_DAY} from './durations.js';
import {formatWeek} from './formats.js';
import {isInFutureWeek, isWeekLocked} from './weeks.js';

// A "day" is `{week, isFutureWeek, loggedMinutes}`: what one member already has on one date.
// An "activity" is the project and task that time is logged on.

export const ACTIVITY_FIELDS = ['projectId', 'taskId', 'note', 'billable'];
export const ENTRY_FIELDS = [...ACTIVITY_FIELDS, 'date', 'minutes'];

export const isTimerRunning = entry => entry.minutes === null;

export const isBillableByDefault = project => project.clientId !== null;

export const getActivityKey = ({projectId, taskId}) => `${projectId}/${taskId}`;

export const getActivityName = entry => entry.taskTitle ?? entry.projectName;

export const sumMinutes = entries =>
  _.sumBy(entries, entry => entry.minutes ?? 0);

const createLockRefusal = ({status}) => new Refusal('week_locked', {status});

const createFutureWeekRefusal = date =>
  new Refusal('week_in_future', {week: formatWeek(date)});

const isDayClosed = ({week, isFutureWeek}) =>
  isFutureWeek || isWeekLocked(week);

export const getAvailableMinutes = day =>
  isDayClosed(day) ? 0 : Math.max(0, MINUTES_PER_DAY - day.loggedMinutes);

/** Returns the reason why `day` cannot take more time on `date`. */
export function createDayRefusal(date, day) {
  if (day.isFutureWeek) {
    return createFutureWeekRefusal(date);
  }
  return isWeekLocked(day.week)
    ? createLockRefusal(day.week)
    : new Refusal('day_limit_exceeded', {
        date: formatDate(date),
        logged: formatDuration(day.loggedMinutes),
      });
}

export function assertWeekUnlocked(week) {
  if (isWeekLocked(week)) {
    throw createLockRefusal(week);
  }
}

export function assertWeekStarted({startDate}, today) {
  if (isInFutureWeek(startDate, today)) {
    throw createFutureWeekRefusal(startDate);
  }
}

export function assertUnbilled(entry) {
  if (entry.billed) {
    throw new Refusal('time_entry_billed');
  }
}

/** `day.loggedMinutes` must exclude `entry` itself. */
export function assertEntryFits(entry, day) {
  if (isDayClosed(day) || entry.minutes > getAvailableMinutes(day)) {
    throw createDayRefusal(entry.date, day);
  }
}

/** `task` is null for time on the project as a whole. */
export function assertAcceptsTime(project, task) {
  if (project.status === 'archived') {
    throw new Refusal('time_project_archived');
  }
  if (task && task.projectId !== project.id) {
    throw new Refusal('time_task_mismatch');
  }
}
