import {hasFinanceRole} from './roles.js';

const WORK_KINDS = [
  'expense_approved',
  'expense_rejected',
  'task_assigned',
  'task_commented',
  'week_approved',
  'week_rejected',
  'week_reopened',
  'week_reminder',
];
const FINANCE_KINDS = [
  'week_submitted',
  'payment_reported',
  'question_asked',
  'quote_accepted',
  'quote_declined',
  'recurring_run_failed',
  'mail_delayed',
  'mail_failed',
];

/** A demoted manager no longer sees the notifications of the former role. */
export const getVisibleKinds = member =>
  hasFinanceRole(member) ? [...WORK_KINDS, ...FINANCE_KINDS] : WORK_KINDS;

// A failure and an approver's reminder always notify.
export const OPTIONAL_KINDS = [
  'task_assigned',
  'task_commented',
  'week_approved',
  'week_rejected',
  'week_reopened',
  'expense_approved',
  'expense_rejected',
  'week_submitted',
  'payment_reported',
  'question_asked',
  'quote_accepted',
  'quote_declined',
];

export const DEFAULT_NOTIFICATION_SETTINGS = {
  digestEnabled: true,
  mutedKinds: [],
  lastDigestDate: null,
};
