import {calculateBudgetUsage} from '@kaambahi/domain/projects/budget';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useLoggedMinutes} from '~hooks/time/useProjectTime';
import {getBudgetTone, PROJECT_STATUS_TONES} from '../projectTones';

export const ProjectRow = memo(({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const loggedMinutes = useLoggedMinutes(project);
  const usage = calculateBudgetUsage({...project, loggedMinutes});
  // Most projects are active, so only the exceptions carry a pill.
  const pill = project.status !== 'active' && {
    label: t(`projects.statuses.${project.status}`),
    tone: PROJECT_STATUS_TONES[project.status],
  };

  return (
    <ListRow
      title={project.name}
      subtitle={project.clientName ?? t('projects.internal')}
      pill={pill}
      value={formatDuration(loggedMinutes)}
      valueTone={getBudgetTone(usage)}
      caption={
        usage &&
        t('projects.budget.of', {budget: formatDuration(usage.budgetMinutes)})
      }
      onPress={() => navigation.navigate('Project', {id: project.id})}
    />
  );
});
