import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {isTimerRunning} from '@kaambahi/domain/time/entries';
import {formatDay} from '@kaambahi/domain/time/formats';
import {
  Button,
  ButtonRow,
  FormProvider,
  FormSheetFrame,
  SubmitButton,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecordId} from '~hooks/data/useRecordId';
import {useEntryForm} from '~hooks/time/useEntryForm';
import {useTimeActions} from '~hooks/time/useTimeEntries';
import {useTimer} from '~hooks/time/useTimer';
import {useToday} from '~hooks/useToday';
import {EntryFields} from './EntryFields';

function getEntryKind(entry) {
  if (!entry.id) {
    return 'new';
  }
  return isTimerRunning(entry) ? 'timer' : 'saved';
}

// Holds the values apart from the sheet, so that typing and saving render only what reads them.
const EntryFormProvider = ({entry, defaults, onClose, children}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const newId = useRecordId();
  const {createEntry, updateEntry} = useTimeActions();

  const form = useEntryForm(
    {...defaults, ...entry},
    async ({fields, changes}) => {
      if (getEntryKind(entry) === 'new') {
        await createEntry({...fields, id: newId});
        dialogs.showToast({
          message: t('time.logged', {duration: formatDuration(fields.minutes)}),
        });
      } else {
        await updateEntry(entry, changes);
      }
      onClose();
    },
  );

  return <FormProvider form={form}>{children}</FormProvider>;
};

const EntrySheetFrame = ({entry, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const {deleteEntry} = useTimeActions();
  const {startTimer} = useTimer();
  const getForm = useFormGetter();
  const kind = getEntryKind(entry);
  const date = useFormSelector(form => form.values.date);
  const canStartTimer = useFormSelector(
    ({values: {projectId, minutes}}) =>
      kind === 'new' && projectId !== null && date === today && minutes === '',
  );

  async function startAndClose() {
    if (await startTimer(getForm().values)) {
      onClose();
    }
  }

  async function confirmAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: t(`time.sheet.${kind}.deleteTitle`),
      message: t(`time.sheet.${kind}.deleteMessage`),
      confirmLabel: t(`time.sheet.${kind}.deleteConfirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEntry(entry);
      onClose();
    }
  }

  return (
    <FormSheetFrame
      title={t(`time.sheet.${kind}.title`)}
      subtitle={
        kind === 'timer'
          ? t('time.timer.started', {
              startedAt: formatInstant(entry.timerStartedAt),
            })
          : formatDay(date)
      }
      onClose={onClose}
      footer={
        <ButtonRow>
          {canStartTimer && (
            <Button
              variant="secondary"
              label={t('time.timer.start')}
              onPress={startAndClose}
            />
          )}
          {kind !== 'new' && (
            <Button
              variant="secondary"
              label={t(`time.sheet.${kind}.delete`)}
              onPress={confirmAndDelete}
            />
          )}
          <SubmitButton
            label={t(kind === 'timer' ? 'common.save' : 'time.save')}
          />
        </ButtonRow>
      }>
      <EntryFields entry={entry} />
    </FormSheetFrame>
  );
};

export const EntrySheet = props => (
  <EntryFormProvider {...props}>
    <EntrySheetFrame {...props} />
  </EntryFormProvider>
);
