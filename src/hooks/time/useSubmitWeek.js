import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatWeek} from '@kaambahi/domain/time/formats';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useTimeActions} from './useTimeEntries';

export function useSubmitWeek() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {checkSubmission, submitWeek} = useTimeActions();

  return async function confirmAndSubmit(week) {
    checkSubmission(week);
    const isConfirmed = await dialogs.confirm({
      title: t('timesheet.submit.title', {
        context: week.minutes === 0 ? 'empty' : undefined,
        duration: formatDuration(week.minutes),
      }),
      message: t('timesheet.submit.message', {
        week: formatWeek(week.startDate),
      }),
      confirmLabel: t('timesheet.submit.confirm'),
    });
    if (isConfirmed) {
      await submitWeek(week.id);
      dialogs.showToast({message: t('timesheet.submit.done')});
    }
  };
}
