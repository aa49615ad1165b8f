import {isBillableByDefault} from '@kaambahi/domain/time/entries';
import {useWorkableProjects} from '~hooks/projects/useProjects';
import {EntrySheet} from './EntrySheet';
import {NoProjectSheet} from './NoProjectSheet';

/** For an `entry` that names no project. The member's only project is preselected. */
export const NewEntrySheet = ({entry, onClose}) => {
  const projects = useWorkableProjects();
  if (projects.length === 0) {
    return <NoProjectSheet onClose={onClose} />;
  }
  const defaults =
    projects.length === 1
      ? {
          projectId: projects[0].id,
          billable: isBillableByDefault(projects[0]),
        }
      : {};
  return <EntrySheet entry={entry} defaults={defaults} onClose={onClose} />;
};
