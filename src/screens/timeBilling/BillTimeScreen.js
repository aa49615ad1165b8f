import {EmptyState, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProject} from '~hooks/projects/useProjects';
import {useProjectUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {BillTimeForm} from './components/BillTimeForm';
import {useBillingBlocker} from '~hooks/timeBilling/useBillingBlocker';

/** Params: `{projectId}`. */
export const BillTimeScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const {project, request: projectRequest} = useProject(projectId);
  const {unbilled, request} = useProjectUnbilledTime(projectId);
  const blocker = useBillingBlocker(project, unbilled);

  return project && unbilled && !blocker ? (
    <BillTimeForm project={project} unbilled={unbilled} />
  ) : (
    <Page
      isCompact
      title={t('timeBilling.title')}
      subtitle={project?.name}
      request={project ? request : projectRequest}>
      <EmptyState {...blocker} />
    </Page>
  );
};
