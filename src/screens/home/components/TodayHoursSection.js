import {getActivityName, isTimerRunning} from '@kaambahi/domain/time/entries';
import {isWeekLocked, needsSubmission} from '@kaambahi/domain/time/weeks';
import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import {memo} from 'react';
import {IconButton, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRecentActivities} from '~hooks/time/useRecentActivities';
import {useSubmitWeek} from '~hooks/time/useSubmitWeek';
import {useTimer} from '~hooks/time/useTimer';
import {useOwnWeek, useWeeksToSubmit} from '~hooks/time/useWeeks';
import {useToday} from '~hooks/useToday';
import {CardActions} from '~screens/timesheet/components/CardActions';
import {EntryRow} from '~screens/timesheet/components/EntryRow';
import {RepeatChips} from '~screens/timesheet/components/RepeatChips';
import {TodaySummary} from '~screens/timesheet/components/TodaySummary';
import {WeekReminder} from '~screens/timesheet/components/WeekReminder';
import {useEntrySheet} from '~screens/timesheet/useEntrySheet';

const VISIBLE_ENTRY_COUNT = 3;

const ResumableEntryRow = memo(({entry, onOpen}) => {
  const {t} = useTranslation();
  const {startTimer} = useTimer();

  return (
    <EntryRow
      entry={entry}
      onPress={() => onOpen(entry)}
      trailing={
        <IconButton
          icon={Play}
          color="primary"
          label={t('time.timer.resume', {
            name: getActivityName(entry),
          })}
          onPress={() => startTimer(entry)}
        />
      }
    />
  );
});

const HoursCard = memo(({onOpenEntry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {week, previousWeek, request} = useOwnWeek(today);
  const weeksToSubmit = useWeeksToSubmit(previousWeek);
  const submitWeek = useSubmitWeek();
  const recentActivities = useRecentActivities();
  const isEditable = !isWeekLocked(week);
  const recentEntries = week.entries
    .filter(entry => entry.date === today && !isTimerRunning(entry))
    .slice(0, VISIBLE_ENTRY_COUNT);

  const openTimesheet = () => navigation.navigate('Timesheet');
  const renderEntry = entry => (
    <ResumableEntryRow key={entry.id} entry={entry} onOpen={onOpenEntry} />
  );

  return (
    <Section
      isList
      title={t('time.today.title')}
      action={{label: t('time.today.seeWeek'), onPress: openTimesheet}}>
      {request.hasData ? (
        <TodaySummary week={week} today={today} onPress={openTimesheet} />
      ) : (
        <RequestState isCompact request={request} />
      )}
      {weeksToSubmit.map(weekToSubmit => (
        <WeekReminder key={weekToSubmit.id} week={weekToSubmit} />
      ))}
      {isEditable && recentEntries.map(renderEntry)}
      {isEditable && recentActivities.length > 0 && (
        <RepeatChips
          entries={recentActivities}
          date={today}
          onRepeat={onOpenEntry}
        />
      )}
      {isEditable && (
        <CardActions
          actions={[
            {
              label: t('time.log'),
              icon: Plus,
              onPress: () => onOpenEntry({date: today}),
            },
            needsSubmission(week, today) && {
              label: t('timesheet.submit.action'),
              icon: Send,
              onPress: () => submitWeek(week),
            },
          ]}
        />
      )}
    </Section>
  );
});

// The card and the sheet render separately, because a save changes each in turn.
export const TodayHoursSection = () => {
  const {entrySheet, openEntry} = useEntrySheet();

  return (
    <>
      <HoursCard onOpenEntry={openEntry} />
      {entrySheet}
    </>
  );
};
