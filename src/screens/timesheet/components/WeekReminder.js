import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatWeek} from '@kaambahi/domain/time/formats';
import {isWeekReturned} from '@kaambahi/domain/time/weeks';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Leads to a week that was rejected or reopened, or was never submitted. */
export const WeekReminder = memo(({week}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const kind = isWeekReturned(week) ? week.status : 'unsubmitted';

  return (
    <ListRow
      showsChevron
      icon={CalendarClock}
      iconTone={week.status === 'rejected' ? 'danger' : 'warning'}
      title={t(`timesheet.reminders.${kind}`, {
        week: formatWeek(week.startDate),
      })}
      subtitle={
        week.reason ??
        t('time.logged', {duration: formatDuration(week.minutes)})
      }
      onPress={() => navigation.navigate('Timesheet', {date: week.startDate})}
    />
  );
});
