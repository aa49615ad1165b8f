import {hasFinanceRole} from '@kaambahi/domain/roles';
import {useState} from 'react';
import {Page, ScrollArea, Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useProject} from '~hooks/projects/useProjects';
import {useCurrentMember} from '~hooks/useSession';
import {BillTimeBar} from '~screens/timeBilling/components/BillTimeBar';
import {ProjectBillingTab} from '~screens/timeBilling/components/ProjectBillingTab';
import {ProjectTimeSection} from '~screens/timesheet/components/ProjectTimeSection';
import {ProjectBoardTab} from './components/ProjectBoardTab';
import {ProjectOverviewTab} from './components/ProjectOverviewTab';

const TAB_KEYS = ['board', 'overview', 'time'];
const FINANCE_TAB_KEYS = [...TAB_KEYS, 'billing'];

export const ProjectScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {project, request} = useProject(id);
  const {canEditTasks} = useProjectAccess(project);
  const isFinanceRole = hasFinanceRole(useCurrentMember());
  const [tabKey, setTabKey] = useState(route.params.tabKey ?? 'board');
  const [status, setStatus] = useState('todo');
  const openTaskEditor = () =>
    navigation.navigate('TaskEditor', {projectId: id, status});

  return (
    <Page
      isCompact
      isScrollable={false}
      title={project?.name ?? t('projects.project')}
      subtitle={
        project &&
        `${t(`projects.statuses.${project.status}`)} · ${project.clientName ?? t('projects.internal')}`
      }
      request={request}
      createLabel={t('tasks.new')}
      onCreate={canEditTasks ? openTaskEditor : undefined}>
      <Tabs
        options={(isFinanceRole ? FINANCE_TAB_KEYS : TAB_KEYS).map(value => ({
          value,
          label: t(`projects.tabs.${value}`),
        }))}
        value={tabKey}
        onChange={setTabKey}
      />
      {isFinanceRole && tabKey !== 'billing' && (
        <BillTimeBar project={project} />
      )}
      {tabKey === 'board' && (
        <ProjectBoardTab
          projectId={id}
          isEditable={canEditTasks}
          status={status}
          onStatusChange={setStatus}
          onCreate={openTaskEditor}
        />
      )}
      {tabKey === 'overview' && <ProjectOverviewTab project={project} />}
      {tabKey === 'time' && (
        <ScrollArea>
          <ProjectTimeSection project={project} />
        </ScrollArea>
      )}
      {isFinanceRole && tabKey === 'billing' && (
        <ProjectBillingTab project={project} />
      )}
    </Page>
  );
};
