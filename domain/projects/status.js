export const OPEN_PROJECT_STATUSES = ['planned', 'active', 'on_hold'];
export const PROJECT_STATUSES = [
  ...OPEN_PROJECT_STATUSES,
  'completed',
  'archived',
];

// In the order of the board's columns.
export const TASK_STATUSES = ['todo', 'in_progress', 'review', 'done'];
export const TASK_PRIORITIES = ['low', 'normal', 'high'];

export const isProjectOpen = project =>
  OPEN_PROJECT_STATUSES.includes(project.status);

/** Returns a project's `statusBeforeArchive` once its status is `status`. */
export function resolveStatusBeforeArchive(project, status) {
  if (status !== 'archived') {
    return null;
  }
  return project.status === 'archived'
    ? project.statusBeforeArchive
    : project.status;
}

/** An unfinished task of a completed or archived project is not open. */
export const isTaskOpen = task =>
  task.status !== 'done' && OPEN_PROJECT_STATUSES.includes(task.projectStatus);

/** Returns the status of the next column, or undefined after the last. */
export const getNextStatus = status =>
  TASK_STATUSES[TASK_STATUSES.indexOf(status) + 1];

/**
 * Returns a task's `completedAt` after `changes`: the time of the tap that
 * completed it, capped at `now`. Completing it again keeps the first time.
 */
export function resolveCompletedAt(task, changes, now) {
  if ((changes.status ?? task.status) !== 'done') {
    return null;
  }
  if (task.status === 'done') {
    return task.completedAt;
  }
  return changes.completedAt && changes.completedAt < now
    ? changes.completedAt
    : now;
}
