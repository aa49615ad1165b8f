import {canWorkOnProject} from '@kaambahi/domain/projects/access';
import {isBillableByDefault} from '@kaambahi/domain/time/entries';
import {useCachedProject} from '../projects/useProjects';
import {useCurrentMember} from '../useSession';

/** Returns the first values of an entry on the project, or null if the member logs no time there. */
export function useProjectActivity(projectId, taskId = null) {
  const member = useCurrentMember();
  const project = useCachedProject(projectId);
  if (
    project &&
    (project.status === 'archived' || !canWorkOnProject(member, project))
  ) {
    return null;
  }
  return {
    projectId,
    taskId,
    billable: !project || isBillableByDefault(project),
  };
}
