import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {useTranslation} from '~context/TranslationContext';
import {useProject} from '~hooks/projects/useProjects';
import {LinkRow} from './LinkRow';

export const ProjectLinkRow = ({id}) => {
  const {t} = useTranslation();
  const {project} = useProject(id);

  return (
    <LinkRow
      screen="Project"
      id={id}
      icon={FolderKanban}
      kind={t('documents.links.project')}
      name={project?.name}
    />
  );
};
