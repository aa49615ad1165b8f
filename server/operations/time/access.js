import {Refusal} from '@kaambahi/domain/refusals/index';
import {assertAcceptsTime} from '@kaambahi/domain/time/entries';
import {announceChange} from '../changes.js';
import {getProjectAudience, requireVisibleProject} from '../projects/access.js';
import {requireRecord} from '../records.js';

/** Returns the store filter that limits a list to the time that `member` may see. */
export const getViewerScope = ({id, role}) =>
  ({
    admin: {},
    manager: {viewerId: id, managerId: id},
    member: {viewerId: id},
  })[role];

/** Returns `entry` if the caller logged it or approves time on its project. */
export async function requireVisibleEntry({store, orgId, member}, entry) {
  requireRecord(entry);
  if (entry.memberId === member.id) {
    return entry;
  }
  const approverIds = await store.timesheetWeeks.listApproverIds(orgId, [
    entry.projectId,
  ]);
  return requireRecord(approverIds.includes(member.id) && entry);
}

export async function requireOwnEntry(context, entry) {
  await requireVisibleEntry(context, entry);
  if (entry.memberId !== context.member.id) {
    throw new Refusal('time_entry_not_own');
  }
  return entry;
}

/** Checks that the caller may log time on the project and task. Returns `{project, names}`. */
export async function requireActivity(context, {projectId, taskId}) {
  const {store, orgId} = context;
  const [project, task] = await Promise.all([
    requireVisibleProject(context, projectId),
    taskId && store.tasks.find(orgId, taskId),
  ]);
  if (taskId) {
    requireRecord(task, 'time_task_mismatch');
  }
  assertAcceptsTime(project, task);
  return {
    project,
    names: {projectName: project.name, taskTitle: task?.title ?? null},
  };
}

/** Announces a change to the caller's time on `project`. */
export async function announceTimeChange(context, project) {
  const {store, orgId, member} = context;
  const approverIds = await store.timesheetWeeks.listApproverIds(orgId, [
    project.id,
  ]);
  announceChange(context, 'timeEntries', {
    memberIds: [member.id, ...approverIds],
  });
  // Everyone on the project sees its total.
  announceChange(context, 'projects', getProjectAudience(project));
}

export const announceEntryChange = async (context, {orgId, projectId}) =>
  announceTimeChange(
    context,
    await context.store.projects.find(orgId, projectId),
  );
