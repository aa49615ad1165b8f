import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProject} from '~hooks/projects/useProjects';
import {ProjectForm} from './components/ProjectForm';

export const ProjectEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const {project, request} = useProject(id);
  const title = t(id ? 'projects.edit' : 'projects.new');

  return request.hasData ? (
    <ProjectForm title={title} project={project} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
