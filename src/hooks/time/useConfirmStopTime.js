import {addMinutes} from '@kaambahi/domain/calendar';
import {formatInstant} from '@kaambahi/domain/dateFormats';
import {createDurationField} from '@kaambahi/domain/schemas/timeEntries';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {getTimerMinutes, needsConfirmation} from '@kaambahi/domain/time/timer';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useFieldMessage} from '../useErrorMessage';

/**
 * Returns a function that resolves with the instant at which a timer should
 * stop. Past 12 hours it asks for the duration, and resolves with null on cancel.
 */
export function useConfirmStopTime() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const translateFieldMessage = useFieldMessage();

  async function promptForMinutes(field, initialValue, message) {
    const text = await dialogs.prompt({
      title: t('time.longTimer.title'),
      message,
      label: t('time.longTimer.label'),
      initialValue,
      preset: 'verbatim',
      isRequired: true,
      confirmLabel: t('time.save'),
      cancelLabel: t('time.longTimer.cancel'),
    });
    if (text === null) {
      return null;
    }
    const {data, error} = field.safeParse(text);
    return (
      data ??
      promptForMinutes(
        field,
        text,
        translateFieldMessage(error.issues[0].message),
      )
    );
  }

  return async function confirmStopTime(timer, tappedAt) {
    if (!needsConfirmation(timer, tappedAt)) {
      return tappedAt;
    }
    const elapsedMinutes = getTimerMinutes(timer, tappedAt);
    const duration = formatDuration(elapsedMinutes);
    const minutes = await promptForMinutes(
      createDurationField(
        elapsedMinutes,
        t('time.longTimer.tooLong', {duration}),
      ),
      duration,
      t('time.longTimer.message', {
        duration,
        startedAt: formatInstant(timer.timerStartedAt),
      }),
    );
    return minutes && addMinutes(timer.timerStartedAt, minutes);
  };
}
