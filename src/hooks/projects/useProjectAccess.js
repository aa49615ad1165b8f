import {
  canManageProject,
  canWorkOnProject,
} from '@kaambahi/domain/projects/access';
import {useCurrentMember} from '../useSession';

/** Returns what the member may do. Nothing is allowed until `project` has loaded. */
export function useProjectAccess(project) {
  const member = useCurrentMember();
  if (!project) {
    return {canManage: false, canEditTasks: false, canAddExpenses: false};
  }
  const canWork =
    canWorkOnProject(member, project) && project.status !== 'archived';
  return {
    canManage: canManageProject(member, project),
    canEditTasks: canWork,
    canAddExpenses: canWork,
  };
}
