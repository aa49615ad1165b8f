import _ from 'lodash';

/** Returns a fraction with four decimals, or null when `whole` is zero. */
const calculateRate = (part, whole) =>
  whole === 0 ? null : _.round(part / whole, 4);

/** Totals rows of `{minutes, billableMinutes}`. */
export function summariseHours(rows) {
  const minutes = _.sumBy(rows, 'minutes');
  const billableMinutes = _.sumBy(rows, 'billableMinutes');
  return {
    minutes,
    billableMinutes,
    nonBillableMinutes: minutes - billableMinutes,
    utilisation: calculateRate(billableMinutes, minutes),
  };
}

/** Totals rows of task counts. A task with no due date is neither on time nor late. */
export function summariseTasks(rows) {
  const completedCount = _.sumBy(rows, 'completedCount');
  const openCount = _.sumBy(rows, 'openCount');
  const onTimeCount = _.sumBy(rows, 'onTimeCount');
  const lateCount = _.sumBy(rows, 'lateCount');
  const taskCount = completedCount + openCount;
  return {
    taskCount,
    completedCount,
    openCount,
    onTimeCount,
    lateCount,
    completionRate: calculateRate(completedCount, taskCount),
    onTimeRate: calculateRate(onTimeCount, onTimeCount + lateCount),
  };
}
