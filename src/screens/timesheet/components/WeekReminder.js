import {formatDuration} from '@kaambahi/domain/time/durations';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';
import {useWeekName} from '../useWeekName';

/** Leads to a week that was rejected, or that ended without being submitted. */
export const WeekReminder = ({week}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getWeekName = useWeekName();

  return (
    <ListRow
      showsChevron
      icon={CalendarClock}
      iconTone={week.status === 'rejected' ? 'danger' : 'warning'}
      title={t(`timesheet.reminders.${week.status}`, {
        week: getWeekName(week.startDate),
      })}
      subtitle={
        week.reason ??
        t('time.logged', {duration: formatDuration(week.minutes)})
      }
      onPress={() => navigation.navigate('Timesheet', {date: week.startDate})}
    />
  );
};
