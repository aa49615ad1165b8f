import {
  canManageProject,
  canWorkOnProject,
} from '@kaambahi/domain/projects/access';
import {useCurrentMember} from '../useSession';

/** Returns what the member may do. Nothing is allowed until `project` has loaded. */
export function useProjectAccess(project) {
  const member = useCurrentMember();
  if (!project) {
    return {canManage: false, canEditTasks: false};
  }
  return {
    canManage: canManageProject(member, project),
    canEditTasks:
      canWorkOnProject(member, project) && project.status !== 'archived',
  };
}
