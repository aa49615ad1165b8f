import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from '~context/TranslationContext';
import {useReminderSchedule} from '~hooks/reminders/useReminders';
import {SettingsLink} from './SettingsLink';

export const ReminderSettingsLink = () => {
  const {t} = useTranslation();
  const {schedule} = useReminderSchedule();
  const summaryKey = schedule?.enabled
    ? 'reminders.schedule.on'
    : 'reminders.schedule.off';

  return (
    <SettingsLink
      screen="ReminderSettings"
      icon={BellRing}
      title={t('reminders.schedule.title')}
      subtitle={schedule && t(summaryKey, {days: schedule.intervalDays})}
    />
  );
};
