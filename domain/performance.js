import _ from 'lodash';

const calculateRate = (part, whole) => (whole === 0 ? null : part / whole);

// These rates are exact, or null with nothing to divide by. Display them, because a second rounding can be wrong.
export const getUtilisation = ({billableMinutes, minutes}) =>
  calculateRate(billableMinutes, minutes);

export const getCompletionRate = ({completedCount, taskCount}) =>
  calculateRate(completedCount, taskCount);

export const getOnTimeRate = ({onTimeCount, lateCount}) =>
  calculateRate(onTimeCount, onTimeCount + lateCount);

const roundRate = rate => (rate === null ? null : _.round(rate, 4));

/** Totals rows of `{minutes, billableMinutes}`. */
export function summariseHours(rows) {
  const minutes = _.sumBy(rows, 'minutes');
  const billableMinutes = _.sumBy(rows, 'billableMinutes');
  return {
    minutes,
    billableMinutes,
    nonBillableMinutes: minutes - billableMinutes,
    utilisation: roundRate(getUtilisation({billableMinutes, minutes})),
  };
}

/** Totals rows of task counts. A task with no due date is neither on time nor late. */
export function summariseTasks(rows) {
  const completedCount = _.sumBy(rows, 'completedCount');
  const openCount = _.sumBy(rows, 'openCount');
  const counts = {
    taskCount: completedCount + openCount,
    completedCount,
    openCount,
    onTimeCount: _.sumBy(rows, 'onTimeCount'),
    lateCount: _.sumBy(rows, 'lateCount'),
  };
  return {
    ...counts,
    completionRate: roundRate(getCompletionRate(counts)),
    onTimeRate: roundRate(getOnTimeRate(counts)),
  };
}
