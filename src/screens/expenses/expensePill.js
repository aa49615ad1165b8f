const TONES = {
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  billed: 'info',
};

export function getExpensePill(t, expense) {
  const status = expense.billed ? 'billed' : expense.status;
  return {label: t(`expenses.statuses.${status}`), tone: TONES[status]};
}
