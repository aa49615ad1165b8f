import {canViewProject} from '@kaambahi/domain/projects/access';
import {FINANCE_ROLES, hasFinanceRole} from '@kaambahi/domain/roles';
import {requireRecord} from '../records.js';

/** Returns the store filter that limits a list to the member's own projects. */
export const getViewerFilter = member =>
  hasFinanceRole(member) ? {} : {viewerId: member.id};

export const getProjectAudience = project => ({
  roles: FINANCE_ROLES,
  memberIds: project.memberIds,
});

/** Returns `project`, or throws 404 when it is missing or hidden from `member`. */
export const requireViewable = (member, project) =>
  requireRecord(project && canViewProject(member, project) ? project : null);

export const requireVisibleProject = async ({store, orgId, member}, id) =>
  requireViewable(member, await store.projects.find(orgId, id));

export async function requireVisibleTask(context, id) {
  const task = requireRecord(await context.store.tasks.find(context.orgId, id));
  await requireVisibleProject(context, task.projectId);
  return task;
}

/** The result includes `balanceDue`, which is for finance roles only. */
export async function requireVisibleClient({store, orgId, member}, id) {
  if (!hasFinanceRole(member)) {
    const [project] = await store.projects.list(orgId, {
      clientId: id,
      viewerId: member.id,
      limit: 1,
    });
    requireRecord(project);
  }
  return requireRecord(await store.clients.find(orgId, id));
}
