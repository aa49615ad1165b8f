export const EXPENSE_REFUSALS = {
  expense_project_member_required: {
    status: 403,
    message: 'Only people on this project can add an expense to it.',
  },
  expense_project_archived: {
    status: 409,
    message: 'This project is archived. Restore it to add an expense.',
  },
  expense_date_in_future: {
    status: 422,
    field: 'date',
    message: 'An expense cannot be dated in the future.',
  },
  expense_manager_required: {
    status: 403,
    message:
      "Only this project's managers and admins can do that to this expense.",
  },
  expense_own: {
    status: 403,
    message: 'Another manager or an admin decides on your own expenses.',
  },
  expense_approved: {status: 409, message: 'This expense is already approved.'},
  expense_rejected: {
    status: 409,
    message:
      'This expense was rejected. Editing it sends it for approval again.',
  },
  expense_locked: {
    status: 409,
    message:
      "This expense is approved, so only the project's managers can change it.",
  },
  expense_billed: {
    status: 409,
    message: 'This expense is on an invoice, so it cannot change.',
  },
  expense_line_unknown: {
    status: 422,
    field: 'lines',
    message:
      'Line {{lineNumber}} bills an expense twice, or one that this draft does not hold. Remove it, and bill the expense from its project.',
  },
};
