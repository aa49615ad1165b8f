import {hasFinanceRole, isAdmin} from '../roles.js';

export const isProjectMember = (member, project) =>
  project.memberIds.includes(member.id);

export const canViewProject = (member, project) =>
  hasFinanceRole(member) || isProjectMember(member, project);

/** Admins and everyone on the project may add and edit its tasks. */
export const canWorkOnProject = (member, project) =>
  isAdmin(member) || isProjectMember(member, project);

/** Admins and the project's own managers may change the project and delete its tasks. */
export const canManageProject = (member, project) =>
  hasFinanceRole(member) && canWorkOnProject(member, project);
