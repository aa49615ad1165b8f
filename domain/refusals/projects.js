export const PROJECT_REFUSALS = {
  project_manager_required: {
    status: 403,
    message: 'Only an admin or a manager on this project can do this.',
  },
  project_member_required: {
    status: 403,
    message: 'Only people on this project can change its tasks.',
  },
  project_tasks_locked: {
    status: 409,
    message: 'This project is archived. Restore it to change its tasks.',
  },
  project_client_unknown: {
    status: 422,
    field: 'clientId',
    message: 'Choose one of your clients.',
  },
  project_client_archived: {
    status: 422,
    field: 'clientId',
    message: 'This client is archived. Restore it, or choose another.',
  },
  project_member_inactive: {
    status: 422,
    field: 'memberIds',
    message: 'Only active members of your company can join a project.',
  },
  task_assignee_unavailable: {
    status: 422,
    field: 'assigneeId',
    message: 'Choose an active member of this project.',
  },
  project_template_unknown: {
    status: 422,
    field: 'templateProjectId',
    message: 'Choose one of your projects.',
  },
  checklist_full: {
    status: 409,
    message:
      'A checklist holds at most {{maxCount}} items. Put the rest in another task.',
  },
  task_has_time: {
    status: 409,
    message:
      'Time is logged on this task, so it cannot be deleted. Move it to Done instead.',
  },
};
