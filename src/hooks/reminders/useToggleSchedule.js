import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReminderActions} from './useReminders';

/** Returns a function that turns `schedule` off, or on after saying how many clients get mail. */
export function useToggleSchedule(schedule) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {fetchRecipientCounts, updateSchedule} = useReminderActions();

  async function confirmEnabling() {
    const {due} = await fetchRecipientCounts();
    return dialogs.confirm({
      title: t('reminders.enabling.title'),
      message: t('reminders.enabling.message', {count: due}),
      confirmLabel: t('reminders.enabling.confirm'),
    });
  }

  return async function toggleSchedule() {
    const enabled = !schedule.enabled;
    if (enabled && !(await confirmEnabling())) {
      return;
    }
    await updateSchedule({enabled});
    dialogs.showToast({
      message: t(
        enabled
          ? 'reminders.schedule.turnedOn'
          : 'reminders.schedule.turnedOff',
      ),
    });
  };
}
