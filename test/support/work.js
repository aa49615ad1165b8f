export const createProject = (api, fields = {}) =>
  api.post('/projects', {
    name: 'Website redesign',
    startDate: '2026-04-01',
    ...fields,
  });

/** Without a `projectId`, also creates a project that the assignee is on. */
export async function createTask(api, fields = {}) {
  const memberIds = fields.assigneeId ? [fields.assigneeId] : [];
  const projectId =
    fields.projectId ?? (await createProject(api, {memberIds})).id;
  return api.post('/tasks', {title: 'Draw wireframes', ...fields, projectId});
}

export const addChecklistItem = (api, task, fields = {}) =>
  api.post('/checklist-items', {
    taskId: task.id,
    title: 'Proofread',
    ...fields,
  });
