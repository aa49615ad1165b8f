export const PROJECT_STATUS_TONES = {
  planned: 'neutral',
  active: 'info',
  on_hold: 'warning',
  completed: 'success',
  archived: 'neutral',
};

export function getBudgetTone(usage) {
  if (usage?.isExceeded) {
    return 'danger';
  }
  return usage?.isNearlyUsed ? 'warning' : undefined;
}
