import Big from 'big.js';

const NEARLY_USED_FRACTION = 0.8;

/** Returns null without a budget. `remainingMinutes` is negative when it is exceeded. */
export function calculateBudgetUsage({budgetHours, loggedMinutes}) {
  if (!budgetHours) {
    return null;
  }
  const budgetMinutes = Big(budgetHours).times(60).round().toNumber();
  const fraction = loggedMinutes / budgetMinutes;
  return {
    budgetMinutes,
    fraction,
    remainingMinutes: budgetMinutes - loggedMinutes,
    isNearlyUsed: fraction >= NEARLY_USED_FRACTION,
    isExceeded: loggedMinutes > budgetMinutes,
  };
}
