import {taskListing} from '@kaambahi/domain/listings/tasks';
import {
  canWorkOnProject,
  isProjectMember,
} from '@kaambahi/domain/projects/access';
import {getOrderAfter} from '@kaambahi/domain/projects/order';
import {resolveCompletedAt} from '@kaambahi/domain/projects/status';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange} from '../changes.js';
import {notifyMembers, resolveNotifications} from '../notifications.js';
import {fetchPage} from '../paging.js';
import {buildRecord, requireRecord} from '../records.js';
import {
  getProjectAudience,
  getViewerFilter,
  requireViewable,
  requireVisibleTask,
} from './access.js';

/** Holds the project's members and status steady until the transaction ends. */
async function lockEditableProject({store, orgId, member}, projectId) {
  const project = requireViewable(
    member,
    await store.projects.lockShared(orgId, projectId),
  );
  if (!canWorkOnProject(member, project)) {
    throw new Refusal('project_member_required');
  }
  if (project.status === 'archived') {
    throw new Refusal('project_tasks_locked');
  }
  return project;
}

/** Locks the project before the task, in the same order as `updateProject`. */
export async function lockEditableTask(context, id) {
  const {store, orgId} = context;
  const {projectId} = requireRecord(await store.tasks.find(orgId, id));
  const project = await lockEditableProject(context, projectId);
  return {project, task: requireRecord(await store.tasks.lock(orgId, id))};
}

export const notifyAssignee = (context, task) =>
  notifyMembers(context, {
    memberIds: [task.assigneeId],
    kind: 'task_assigned',
    recordId: task.id,
    params: {title: task.title},
  });

async function handleAssignment(context, project, task) {
  const assignee = await context.store.members.find(
    context.orgId,
    task.assigneeId,
  );
  if (!assignee?.active || !isProjectMember(assignee, project)) {
    throw new Refusal('task_assignee_unavailable');
  }
  await notifyAssignee(context, task);
}

export const listTasks = ({store, orgId, member}, query) =>
  fetchPage(taskListing, query, filter =>
    store.tasks.list(orgId, {...filter, ...getViewerFilter(member)}),
  );

export const getTask = (context, {id}) => requireVisibleTask(context, id);

export async function createTask(context, fields) {
  const {store, orgId, now} = context;
  const project = await lockEditableProject(context, fields.projectId);
  const lastTask = await store.tasks.findLastInColumn(orgId, fields);
  const task = buildRecord(context, {
    ...fields,
    order: fields.order ?? getOrderAfter(lastTask?.order),
    completedAt: resolveCompletedAt({}, fields, now),
  });
  if (task.assigneeId) {
    await handleAssignment(context, project, task);
  }
  await store.tasks.insertMany([task]);
  announceChange(context, 'tasks', getProjectAudience(project));
  return {
    ...task,
    projectName: project.name,
    projectStatus: project.status,
    checklist: [],
  };
}

export async function updateTask(context, {id, ...changes}) {
  const {project, task: current} = await lockEditableTask(context, id);
  const task = {
    ...current,
    ...changes,
    completedAt: resolveCompletedAt(current, changes, context.now),
  };
  const isCompleted = task.status === 'done' && current.status !== 'done';
  if (isCompleted || task.assigneeId !== current.assigneeId) {
    await resolveNotifications(context, {
      recordId: id,
      kinds: ['task_assigned'],
    });
  }
  if (task.assigneeId && task.assigneeId !== current.assigneeId) {
    await handleAssignment(context, project, task);
  }
  // A task that is reopened after its assignee left the project needs a new one.
  if (task.status !== 'done' && !project.memberIds.includes(task.assigneeId)) {
    task.assigneeId = null;
  }
  await context.store.tasks.update(task);
  announceChange(context, 'tasks', getProjectAudience(project));
  return task;
}

export async function deleteTask(context, {id}) {
  const {store, orgId} = context;
  const {project} = await lockEditableTask(context, id);
  if (await store.tasks.hasTimeEntries(orgId, id)) {
    throw new Refusal('task_has_time');
  }
  await store.tasks.remove(orgId, id);
  await resolveNotifications(context, {
    recordId: id,
    kinds: ['task_assigned', 'task_commented'],
  });
  announceChange(context, 'tasks', getProjectAudience(project));
  return {id};
}
