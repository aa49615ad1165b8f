import {calculateBudgetUsage} from '@kaambahi/domain/projects/budget';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {View} from 'react-native';
import {AppText, Card, ProgressBar} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useLoggedMinutes} from '~hooks/time/useProjectTime';
import {getBudgetTone} from '../projectTones';

export const BudgetCard = ({project}) => {
  const {t} = useTranslation();
  const loggedMinutes = useLoggedMinutes(project);
  const usage = calculateBudgetUsage({...project, loggedMinutes});
  const tone = getBudgetTone(usage);
  const summary = usage
    ? t(usage.isExceeded ? 'projects.budget.over' : 'projects.budget.left', {
        duration: formatDuration(Math.abs(usage.remainingMinutes)),
        budget: formatDuration(usage.budgetMinutes),
      })
    : t('projects.budget.none');

  return (
    <Card>
      <View accessible>
        <AppText variant="label" color="textSecondary">
          {t('projects.budget.logged')}
        </AppText>
        <AppText variant="display">{formatDuration(loggedMinutes)}</AppText>
      </View>
      {usage && (
        <ProgressBar
          fraction={usage.fraction}
          tone={usage.isExceeded ? tone : undefined}
          label={t('projects.budget.used')}
        />
      )}
      <AppText variant="caption" color="textSecondary" tone={tone}>
        {summary}
      </AppText>
    </Card>
  );
};
