import {formatDuration} from '@kaambahi/domain/time/durations';

export function formatReadyQuantity(t, {minutes, expenseCount}) {
  const duration = formatDuration(minutes);
  if (!expenseCount) {
    return duration;
  }
  const expenses = t('expenses.count', {count: expenseCount});
  return minutes > 0
    ? t('timeBilling.ready.both', {duration, expenses})
    : expenses;
}

export const getBillingLabel = (t, {expenseCount}) =>
  t(expenseCount > 0 ? 'timeBilling.titleWithExpenses' : 'timeBilling.title');
