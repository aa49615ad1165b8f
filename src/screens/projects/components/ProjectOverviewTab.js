import {isProjectMember} from '@kaambahi/domain/projects/access';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import Archive from 'lucide-react-native/icons/archive';
import Users from 'lucide-react-native/icons/users';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  ScrollArea,
  Section,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useActiveMembers} from '~hooks/members/useMembers';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useProjectArchiving} from '~hooks/projects/useProjectArchiving';
import {useCurrentMember} from '~hooks/useSession';
import {ProjectDocumentsSection} from '~screens/documents/components/ProjectDocumentsSection';
import {ProjectExpensesLink} from '~screens/expenses/components/ProjectExpensesLink';
import {BudgetCard} from './BudgetCard';
import {ProjectDetailsSection} from './ProjectDetailsSection';

export const ProjectOverviewTab = ({project}) => {
  const {t} = useTranslation();
  const isFinanceRole = hasFinanceRole(useCurrentMember());
  const {canManage} = useProjectAccess(project);
  const {archiveProject, restoreProject} = useProjectArchiving(project);
  const members = useActiveMembers().filter(member =>
    isProjectMember(member, project),
  );
  const isArchived = project.status === 'archived';

  return (
    <ScrollArea>
      {isArchived && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t('projects.archive.notice')}
          action={
            canManage && {
              label: t('projects.restore.action'),
              onPress: restoreProject,
            }
          }
        />
      )}
      {isFinanceRole && !canManage && (
        <Notice tone="neutral" message={t('projects.readOnly')} />
      )}
      <BudgetCard project={project} />
      <ProjectDetailsSection project={project} isEditable={canManage} />
      <ProjectExpensesLink projectId={project.id} />
      <Section isList title={t('projects.fields.members')}>
        {members.length === 0 && (
          <EmptyState
            isCompact
            icon={Users}
            message={t('projects.noMembers')}
          />
        )}
        {members.map(({id, name, role}) => (
          <ListRow
            key={id}
            avatarName={name}
            title={name}
            subtitle={t(`menu.roles.${role}`)}
          />
        ))}
      </Section>
      {isFinanceRole && <ProjectDocumentsSection project={project} />}
      {canManage && !isArchived && (
        <Button
          variant="secondary"
          icon={Archive}
          label={t('projects.archive.action')}
          onPress={archiveProject}
        />
      )}
    </ScrollArea>
  );
};
