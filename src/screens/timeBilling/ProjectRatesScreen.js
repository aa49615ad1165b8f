import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProject} from '~hooks/projects/useProjects';
import {RatesForm} from './components/RatesForm';

/** Params: `{id}`. */
export const ProjectRatesScreen = ({route}) => {
  const {t} = useTranslation();
  const {project, request} = useProject(route.params.id);

  return project ? (
    <RatesForm project={project} />
  ) : (
    <Page isCompact title={t('timeBilling.rates.title')} request={request} />
  );
};
