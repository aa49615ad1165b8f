export const TIME_REFUSALS = {
  day_limit_exceeded: {
    status: 422,
    field: 'minutes',
    message:
      'A day holds at most 24 hours, and {{date}} already has {{logged}}.',
  },
  cell_has_entries: {
    status: 409,
    message: 'Other time was logged here meanwhile. Tap the cell to see it.',
  },
  cell_has_note: {
    status: 409,
    message: 'This entry has a note. To delete both, open Details.',
  },
  time_project_archived: {
    status: 409,
    field: 'projectId',
    message:
      'This project is archived. Ask its manager to restore it, or choose another.',
  },
  time_task_mismatch: {
    status: 422,
    field: 'taskId',
    message: 'Choose a task of this project.',
  },
  time_entry_not_own: {
    status: 403,
    message: 'Only the person who logged this time can change it.',
  },
  timer_running: {
    status: 409,
    message: 'Stop the timer before changing its date or duration.',
  },
  timer_stopped: {
    status: 409,
    message:
      'This timer was already stopped on another device, so its time was kept. You can delete the entry in your timesheet.',
  },
  timer_unconfirmed: {
    status: 409,
    message:
      'This timer ran for more than 12 hours before another one stopped it. Check the time, then save it.',
  },
  week_locked: {
    status: 409,
    message: 'This week is {{status}}, so its time is locked.',
  },
  week_in_future: {
    status: 422,
    field: 'date',
    message:
      'The week of {{week}} has not started, so it cannot hold time yet.',
  },
  week_not_own: {status: 403, message: 'You can submit only your own week.'},
  week_has_running_timer: {
    status: 409,
    message: 'Stop your timer before submitting this week.',
  },
  week_has_unsent_edits: {
    status: 409,
    message:
      'Some changes to this week have not been sent. Send or discard them first.',
  },
  week_not_submitted: {
    status: 409,
    message: 'This week is not waiting for approval.',
  },
  week_not_awaited: {
    status: 409,
    message: 'This week is already submitted, or is not yours to approve.',
  },
  week_already_signed_off: {
    status: 409,
    message: 'Your projects in this week are already approved.',
  },
  week_not_approved: {
    status: 409,
    message: 'Only an approved week can be reopened.',
  },
  own_week_approval: {
    status: 403,
    message: 'Another manager or an admin must review your own week.',
  },
};
