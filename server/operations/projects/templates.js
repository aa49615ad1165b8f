import {resetTasks} from '@kaambahi/domain/projects/templates';
import {announceChange} from '../changes.js';
import {buildRecord, requireRecord} from '../records.js';
import {getProjectAudience} from './access.js';
import {notifyAssignee} from './tasks.js';

/** Gives the new `project` the tasks and checklists of an earlier one. */
export async function copyTasks(context, project, templateProjectId) {
  const {store, orgId} = context;
  const template = requireRecord(
    await store.projects.find(orgId, templateProjectId),
    'project_template_unknown',
  );
  const templateTasks = await store.tasks.list(orgId, {projectId: template.id});
  const tasks = resetTasks(templateTasks, {template, project}).map(task =>
    buildRecord(context, task),
  );

  await store.tasks.insertMany(tasks);
  await store.checklistItems.insertMany(
    tasks.flatMap(({id: taskId, checklist}) =>
      checklist.map(item => buildRecord(context, {...item, taskId})),
    ),
  );
  for (const task of tasks) {
    await notifyAssignee(context, task);
  }
  announceChange(context, 'tasks', getProjectAudience(project));
}
