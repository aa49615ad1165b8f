import {countDaysBetween} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {listDueRuns, listUpcomingRuns} from '@kaambahi/domain/recurring/rules';
import {AppText, Notice, Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

const SHOWN_RUN_COUNT = 4;

export const UpcomingRuns = ({rule}) => {
  const {t} = useTranslation();
  const today = useToday();
  // One extra run shows whether more follow.
  const dates = listUpcomingRuns(rule, SHOWN_RUN_COUNT + 1);
  const dueCount = listDueRuns(rule, today).length;

  const toEvent = (date, index) => ({
    title: formatDate(date),
    caption:
      date > today
        ? t('recurring.upcoming.inDays', {count: countDaysBetween(today, date)})
        : t('recurring.upcoming.tonight'),
    tone: index === 0 ? 'info' : 'neutral',
  });

  return (
    <Section title={t('recurring.upcoming.title')}>
      {dueCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            rule.autoIssue
              ? 'recurring.upcoming.dueIssues'
              : 'recurring.upcoming.dueDrafts',
            {count: dueCount},
          )}
        />
      )}
      <Timeline events={dates.slice(0, SHOWN_RUN_COUNT).map(toEvent)} />
      <AppText variant="caption" color="textSecondary">
        {dates.length > SHOWN_RUN_COUNT
          ? t(`recurring.upcoming.continues.${rule.frequency}`)
          : t('recurring.upcoming.ends')}
      </AppText>
    </Section>
  );
};
